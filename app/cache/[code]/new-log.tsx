import { NewLogScreen } from '@/components/logs/NewLogScreen';
import { withCache } from '@/components/caches/withCache';

export default withCache(NewLogScreen);

import { withCache } from '@/components/caches/withCache';
import { NewLogScreen } from '@/components/logs/NewLogScreen';

export default withCache(NewLogScreen);

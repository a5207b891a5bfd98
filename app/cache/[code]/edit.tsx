import { EditCacheScreen } from '@/components/caches/manual/EditCacheScreen';
import { withCache } from '@/components/caches/withCache';

export default withCache(EditCacheScreen);

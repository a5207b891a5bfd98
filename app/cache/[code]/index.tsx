import { CacheScreen } from '@/components/caches/detail/CacheScreen';
import { withCache } from '@/components/caches/withCache';

export default withCache(CacheScreen);

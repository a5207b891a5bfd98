import { withCache } from '@/components/caches/withCache';
import { CacheLogsScreen } from '@/components/logs/CacheLogsScreen';

export default withCache(CacheLogsScreen);

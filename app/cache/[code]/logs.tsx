import { CacheLogsScreen } from '@/components/logs/CacheLogsScreen';
import { withCache } from '@/components/caches/withCache';

export default withCache(CacheLogsScreen);

export { ManualCacheScreen as default } from '@/components/caches/manual/ManualCacheScreen';

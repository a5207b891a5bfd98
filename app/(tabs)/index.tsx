export { CachesScreen as default } from '@/components/caches/list/CachesScreen';

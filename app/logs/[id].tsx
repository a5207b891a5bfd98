export { EditLogScreen as default } from '@/components/logs/EditLogScreen';

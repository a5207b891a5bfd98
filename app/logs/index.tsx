export { MyLogsScreen as default } from '@/components/logs/MyLogsScreen';

export { DownloadScreen as default } from '@/components/download/DownloadScreen';

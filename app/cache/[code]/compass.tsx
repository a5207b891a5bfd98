import { withCache } from '@/components/caches/withCache';
import { CompassScreen } from '@/components/compass/CompassScreen';

export default withCache(CompassScreen);

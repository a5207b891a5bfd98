import { CompassScreen } from '@/components/compass/CompassScreen';
import { withCache } from '@/components/caches/withCache';

export default withCache(CompassScreen);

import { View } from 'react-native';

import { Column, Text } from '@/components/ui';
import { scaleBar, type Region } from '@/lib/map/camera';
import { RADIUS, SPACE, themedStyles } from '@/lib/theme';

const LONGEST = 120;

export function ScaleBar({ region }: { region: Region }) {
  const styles = useStyles();
  const { meters, width } = scaleBar(region, LONGEST);
  const length = meters < 1000 ? `${meters} m` : `${meters / 1000} km`;
  return (
    <Column accessible role="img" aria-label={`Scale: ${length}`} style={styles.plate}>
      <Text variant="tag">{length}</Text>
      <View style={[styles.bar, { width }]} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    padding: SPACE.sm,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.small,
    backgroundColor: `${colors.page}E6`,
  },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.ink },
}));

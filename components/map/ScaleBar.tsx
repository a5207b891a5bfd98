import { View } from 'react-native';

import { Column, Text } from '@/components/ui';
import { scaleBar, type Region } from '@/lib/map/camera';
import { themedStyles } from '@/lib/theme';

const LONGEST = 120;

export function ScaleBar({ region }: { region: Region }) {
  const { meters, width } = scaleBar(region, LONGEST);
  const length = meters < 1000 ? `${meters} m` : `${meters / 1000} km`;
  return (
    <Column accessible role="img" aria-label={`Scale: ${length}`}>
      <Text variant="tag">{length}</Text>
      <View style={[useStyles().bar, { width }]} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.ink },
}));

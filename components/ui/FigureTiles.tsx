import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/lib/theme';

import { Card } from './Card';
import { Line } from './layout';
import { Text } from './Text';

export function FigureTiles({ tiles }: { tiles: { label: string; value: string }[] }) {
  return (
    <Line align="stretch">
      {tiles.map(({ label, value }) => (
        <Card key={label} fill accessible style={styles.tile}>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="meta" color="inkSoft" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Card>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: 0,
    paddingVertical: SPACE.sm + 2,
    paddingLeft: SPACE.md,
    paddingRight: 0,
    borderRadius: RADIUS.button,
  },
});

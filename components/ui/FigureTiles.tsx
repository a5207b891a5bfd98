import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/lib/theme';

import { Card } from './Card';
import { Line } from './layout';
import { Text } from './Text';

export function FigureTiles({ tiles }: { tiles: { label: string; value: string }[] }) {
  return (
    <Line wrap align="stretch">
      {tiles.map(({ label, value }) => (
        <Card key={label} accessible style={styles.tile}>
          <Text variant="figure">{value}</Text>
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
    flexGrow: 1,
    gap: 0,
    paddingVertical: SPACE.sm + 2,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.button,
  },
});

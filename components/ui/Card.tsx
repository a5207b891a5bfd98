import { Children, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/lib/theme';

import { Column } from './layout';
import { Text } from './Text';

export function Card({ style, ...props }: ComponentProps<typeof Column>) {
  const styles = useStyles();
  return <Column gap="md" style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows, with a hairline between them. */
export function Rows({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      <View style={styles.rows}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm" style={{ marginTop: SPACE.sm }}>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  padded: { padding: SPACE.lg },
  clipped: { overflow: 'hidden' },
  // Tucks the first row's hairline out of sight.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.line },
}));

import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { MONO_FONT, TYPE, usePalette, type ColorName } from '@/lib/theme';

interface Props extends TextProps {
  /** `inherit` is for text inside other text. */
  variant?: keyof typeof TYPE | 'inherit';
  color?: ColorName;
  mono?: boolean;
  center?: boolean;
}

/** Type that is large already grows less with the phone's text size, so that it still fits. */
const MOST_GROWTH: Partial<Record<NonNullable<Props['variant']>, number>> = {
  hero: 1.1,
  display: 1.2,
  title: 1.3,
  sheetTitle: 1.3,
  figure: 1.4,
};

export function Text({ variant = 'body', color = 'ink', mono, center, style, ...props }: Props) {
  const colors = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[
        variant !== 'inherit' && styles[variant],
        { color: colors[color] },
        mono && styles.mono,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  mono: { fontFamily: MONO_FONT },
  center: { textAlign: 'center' },
});

import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './tokens';

export * from './tokens';

export const MONO_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => use(PaletteContext);

/** Makes a hook for styles that depend on the palette. Each palette's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const colors = usePalette();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}

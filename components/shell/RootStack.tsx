import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { usePalette } from '@/lib/theme';

import { guardScreen } from './ScreenBoundary';

export function RootStack() {
  const { isDark, page } = usePalette();
  const colors = { ...DefaultTheme.colors, background: page };
  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors }}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen} />
    </ThemeProvider>
  );
}

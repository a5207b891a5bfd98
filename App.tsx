import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Startup } from '@/components/shell/Startup';
import type { Services } from '@/lib/services';
import { PaletteContext, PALETTES } from '@/lib/theme';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={palette}>
          <StatusBar style="auto" />
          <Startup services={services}>
            <ExpoRoot context={routes} />
          </Startup>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { QuestionHost, Screen, Signpost } from '@/components/ui';
import { startRuntime, type Runtime } from '@/lib/runtime';
import { RuntimeContext } from '@/lib/runtimeContext';
import type { Services } from '@/lib/services';
import { reasonOf } from '@/lib/text/errors';
import { FIGURE_FONT } from '@/lib/theme';

const FONTS = { [FIGURE_FONT]: BarlowCondensed_600SemiBold, ...Ionicons.font };

/** Opens the stored data and the fonts, behind the splash screen. */
export function Startup({ services, children }: { services: Services; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ runtime?: Runtime; error?: unknown }>();

  useEffect(() => {
    const starting = startRuntime(services).then(
      (runtime) => {
        setOutcome({ runtime });
        return runtime;
      },
      (error: unknown) => setOutcome({ error }),
    );
    return () => void starting.then((runtime) => runtime?.stop());
  }, [services, attempt]);

  const isSettled = outcome !== undefined && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (!isSettled) return;
    hideSplash();
    // By now the first screen has asked for its rows, so the check of the files waits behind them.
    void outcome.runtime?.images.start();
  }, [isSettled, outcome]);

  if (!isSettled) return null;
  if (!outcome.runtime) {
    return (
      <Screen isTab title="Hollowlog">
        <Signpost
          tone="error"
          icon="server-outline"
          title="Your saved caches could not be opened"
          body={`${reasonOf(outcome.error)}\nNothing has been deleted.`}
          actions={[{ label: 'Try again', onPress: () => setAttempt(attempt + 1) }]}
        />
      </Screen>
    );
  }
  return (
    <RuntimeContext value={outcome.runtime}>
      <QueryClientProvider client={outcome.runtime.queryClient}>
        <QuestionHost>{children}</QuestionHost>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

import { useAttempt } from '@/components/ui';
import { isAccessBlocked, type PositionState } from '@/lib/navigation/positionFeed';
import { useRuntime } from '@/lib/runtimeContext';

const HELP = {
  denied: {
    title: 'Location needed',
    body: 'Allow Hollowlog to use your location, and it can show the distance and the way to a cache.',
    page: 'permission',
  },
  approximate: {
    title: 'Precise location needed',
    body: 'An approximate location can be kilometres off. Allow Hollowlog to use your precise location.',
    page: 'permission',
  },
  off: {
    title: 'Location is switched off',
    body: 'Switch it on in the phone’s settings. GPS needs no signal, and works in airplane mode.',
    page: 'switch',
  },
} as const;

/** What to say and offer when the phone will not tell where it is. */
export function useLocationHelp(access: PositionState['access']) {
  const { location } = useRuntime().services;
  const attempt = useAttempt();
  if (!isAccessBlocked(access)) return undefined;
  const { page, ...words } = HELP[access];
  const onPress = () => attempt(() => location.openSettings(page));
  return { ...words, action: { label: 'Open settings', onPress } };
}

import { useAttempt } from '@/components/ui';
import { useRuntime } from '@/lib/runtimeContext';
import type { Settings } from '@/lib/settings/settings';

export function useChangeSettings() {
  const { settings } = useRuntime();
  const attempt = useAttempt();
  return (changes: Partial<Settings>) => attempt(() => settings.change(changes));
}

import { useStore } from 'zustand';

import { useRuntime } from '../runtimeContext';
import type { Settings } from './settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useRuntime().settings.store, (settings) => settings[name]);
}

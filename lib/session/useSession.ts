import { useStore } from 'zustand';

import { useRuntime } from '../runtimeContext';

export function useSession() {
  return useStore(useRuntime().session.store);
}

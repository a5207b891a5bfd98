import { createStore } from 'zustand/vanilla';

import { LIMITS } from '@/contract/limits';
import { wholeRangeProblem } from '@/contract/rules';

import { COORDINATE_FORMATS, type CoordinateFormat } from '../geo';
import type { KeyValueStore } from '../services';

export interface Settings {
  imagesOnDemand: boolean;
  imagesPaused: boolean;
  logTemplate: string;
  recentLogCount: number;
  coordFormat: CoordinateFormat;
  hideFound: boolean;
  sortBy: 'distance' | 'name';
}

const STORAGE_KEY = 'settings';

export const DEFAULT_SETTINGS: Settings = {
  imagesOnDemand: false,
  imagesPaused: false,
  logTemplate: 'Visited on {date} at {time}.',
  recentLogCount: LIMITS.recentLogs.usual,
  coordFormat: 'ddm',
  hideFound: false,
  sortBy: 'distance',
};

const isBoolean = (value: unknown) => typeof value === 'boolean';

const CHECKS: Record<keyof Settings, (value: unknown) => boolean> = {
  imagesOnDemand: isBoolean,
  imagesPaused: isBoolean,
  logTemplate: (value) => typeof value === 'string',
  recentLogCount: (value) =>
    typeof value === 'number' && !wholeRangeProblem(value, LIMITS.recentLogs),
  coordFormat: (value) => COORDINATE_FORMATS.some((format) => format === value),
  hideFound: isBoolean,
  sortBy: (value) => value === 'distance' || value === 'name',
};

/** A value that is missing or damaged takes its default, and costs no other value. */
function readSettings(json: string | null): Settings {
  try {
    const stored = JSON.parse(json ?? '{}') as Record<string, unknown>;
    const sound = Object.entries(CHECKS).filter(([name, isSound]) => isSound(stored[name]));
    return {
      ...DEFAULT_SETTINGS,
      ...Object.fromEntries(sound.map(([name]) => [name, stored[name]])),
    };
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export async function loadSettings(storage: KeyValueStore) {
  const initial = readSettings(await storage.getItem(STORAGE_KEY));
  const store = createStore(() => initial);
  return {
    store,
    change(changes: Partial<Settings>): Promise<void> {
      store.setState(changes);
      return storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
    reset(): Promise<void> {
      store.setState(DEFAULT_SETTINGS);
      return storage.removeItem(STORAGE_KEY);
    },
  };
}

export type SettingsKeeper = Awaited<ReturnType<typeof loadSettings>>;

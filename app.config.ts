import type { ConfigContext } from 'expo/config';

import type { BuildSettings } from './lib/device/buildSettings';

const DEFAULT_TILE_MAX_ZOOM = 18;

const environment: Record<string, string | undefined> = process.env;
const readVariable = (name: string) => environment[name]?.trim() || undefined;

function readTileMaxZoom(): number {
  const value = readVariable('MAP_TILE_MAX_ZOOM');
  if (value === undefined) return DEFAULT_TILE_MAX_ZOOM;
  if (!/^\d+$/.test(value))
    throw new Error(`MAP_TILE_MAX_ZOOM must be an integer, got "${value}".`);
  return Number(value);
}

/** Extends app.json with environment variables. Throws, naming each required one that is unset. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const missingNames: string[] = [];
  function requireVariable(name: string): string {
    const value = readVariable(name);
    if (value === undefined) missingNames.push(name);
    return value ?? '';
  }

  const androidGoogleMapsApiKey = readVariable('GOOGLE_MAPS_ANDROID_KEY');
  const tileUrl = readVariable('MAP_TILE_URL');
  const settings: BuildSettings = {
    firebase: {
      apiKey: requireVariable('FIREBASE_API_KEY'),
      projectId: requireVariable('FIREBASE_PROJECT_ID'),
      appId: requireVariable('FIREBASE_APP_ID'),
    },
    hasGoogleMapsKey: androidGoogleMapsApiKey !== undefined,
  };
  if (tileUrl) {
    settings.tiles = {
      url: tileUrl,
      attribution: requireVariable('MAP_TILE_ATTRIBUTION'),
      maxZoom: readTileMaxZoom(),
    };
  }
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, ...settings },
  };
}

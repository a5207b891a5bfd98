import type { ConfigContext } from 'expo/config';

import type { BuildSettings } from './lib/device/buildSettings';

const environment: Record<string, string | undefined> = process.env;
const optional = (name: string) => environment[name]?.trim() || undefined;

/** Adds the operator's settings to app.json. A build that lacks one stops here and names it. */
export default function configure({ config }: ConfigContext): ConfigContext['config'] {
  const missing: string[] = [];
  function required(name: string): string {
    if (!optional(name)) missing.push(name);
    return optional(name) ?? '';
  }

  const androidGoogleMapsApiKey = optional('GOOGLE_MAPS_ANDROID_KEY');
  const tileUrl = optional('MAP_TILE_URL');
  const settings: BuildSettings = {
    firebase: {
      apiKey: required('FIREBASE_API_KEY'),
      projectId: required('FIREBASE_PROJECT_ID'),
      appId: required('FIREBASE_APP_ID'),
    },
    hasGoogleMapsKey: androidGoogleMapsApiKey !== undefined,
    ...(tileUrl && { tiles: { url: tileUrl, attribution: required('MAP_TILE_ATTRIBUTION') } }),
  };
  if (missing.length > 0) {
    throw new Error(`Hollowlog cannot be built without ${missing.join(', ')}. See .env.example.`);
  }

  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, ...settings },
  };
}

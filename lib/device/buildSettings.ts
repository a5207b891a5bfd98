import type { FirebaseOptions } from 'firebase/app';

/** What app.config.ts takes from the environment and hands over through expo-constants. */
export interface BuildSettings {
  firebase: FirebaseOptions;
  tiles?: { url: string; attribution: string; maxZoom: number };
  hasGoogleMapsKey: boolean;
}

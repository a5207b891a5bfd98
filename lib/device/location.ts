import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationService } from '../services';

/** Anything under `High` lets Android leave the GPS off, which finds nothing with no signal. */
const WATCHES = {
  good: { accuracy: Location.Accuracy.High, timeInterval: 3_000 },
  best: { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1_000 },
};

export const location: LocationService = {
  permission: Location.getForegroundPermissionsAsync,
  requestPermission: Location.requestForegroundPermissionsAsync,
  isSwitchedOn: Location.hasServicesEnabledAsync,

  async watch(accuracy, onFix) {
    const options = { ...WATCHES[accuracy], distanceInterval: 0, mayShowUserSettingsDialog: false };
    const subscription = await Location.watchPositionAsync(options, ({ coords, timestamp }) =>
      onFix({
        lat: coords.latitude,
        lon: coords.longitude,
        accuracy: coords.accuracy,
        speed: coords.speed,
        course: coords.heading,
        time: timestamp,
      }),
    );
    return () => subscription.remove();
  },

  openSettings: (page) =>
    page === 'switch' && Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
};

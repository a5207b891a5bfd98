import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createCloudPortal } from '../portal/cloudPortal';
import { startFirebase } from '../portal/firebaseApp';
import type { Services } from '../services';
import { createBaseMap } from './baseMap';
import { browser } from './browser';
import type { BuildSettings } from './buildSettings';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { imageFiles } from './files';
import { HtmlView } from './HtmlView';
import { languages } from './languages';
import { location } from './location';
import { watchOnline } from './network';
import { secrets } from './secrets';

export function deviceServices(settings: BuildSettings, start = startFirebase): Services {
  // With no Google Maps key, Android's map crashes the app as soon as it is shown.
  const hasMap = Platform.OS === 'ios' || settings.hasGoogleMapsKey;
  return {
    openDatabase,
    portal: createCloudPortal(() => start(settings.firebase, getReactNativePersistence(secrets))),
    secrets,
    preferences: AsyncStorage,
    imageFiles,
    fetchImage: (url, signal) => fetch(url, { signal, credentials: 'omit' }),
    watchOnline,
    location,
    platform: Platform.OS,
    magnetometer: Magnetometer,
    accelerometer: Accelerometer,
    languages,
    browser,
    HtmlView,
    DatePicker,
    baseMap: hasMap ? createBaseMap(settings.tiles) : null,
  };
}

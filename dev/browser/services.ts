import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { browser } from '@/lib/device/browser';
import { languages } from '@/lib/device/languages';
import { createCloudPortal } from '@/lib/portal/cloudPortal';
import { startFirebase } from '@/lib/portal/firebaseApp';
import type { KeyValueStore, Services } from '@/lib/services';

import { EMULATED_PROJECT, onEmulators } from '../emulatedFirebase';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { imageFiles } from './files';
import { HtmlView } from './HtmlView';
import { location } from './location';
import { accelerometer, magnetometer } from './motion';
import { obeyAirplaneMode, watchOnline } from './network';
import { LOOPBACK, portsFrom } from '../stack/ports';

/** A browser has no keychain. */
const secrets: KeyValueStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`secret:${key}`)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(`secret:${key}`, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(`secret:${key}`)),
};

export function browserServices(): Services {
  const ports = portsFrom(Number(window.location.port));
  obeyAirplaneMode();
  return {
    openDatabase,
    portal: createCloudPortal(() =>
      onEmulators(startFirebase(EMULATED_PROJECT, browserLocalPersistence), LOOPBACK, ports),
    ),
    secrets,
    preferences: AsyncStorage,
    imageFiles,
    fetchImage: (url, signal) =>
      fetch(`http://${LOOPBACK}:${ports.relay}/?url=${encodeURIComponent(url)}`, { signal }),
    watchOnline,
    location,
    platform: 'android',
    magnetometer,
    accelerometer,
    languages,
    browser: { ...browser, open: (url) => Promise.resolve(window.open(url, '_blank', 'noopener')) },
    HtmlView,
    DatePicker,
    baseMap: null,
  };
}

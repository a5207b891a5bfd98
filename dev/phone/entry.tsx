import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { deviceServices } from '@/lib/device';
import { startFirebase } from '@/lib/portal/firebaseApp';

import { EMULATED_PROJECT, onEmulators } from '../emulatedFirebase';
import { portsFrom } from '../stack/ports';

/** The emulators run on the computer that served this bundle. */
const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri}`);

// Expo Go brings a Google Maps key of its own.
const services = deviceServices({ firebase: EMULATED_PROJECT, hasGoogleMapsKey: true }, (...how) =>
  onEmulators(startFirebase(...how), hostname, portsFrom(Number(port))),
);

registerRootComponent(function HollowlogOnPhone() {
  return <App services={services} />;
});

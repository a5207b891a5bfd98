import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/App';
import { deviceServices } from '@/lib/device';
import type { BuildSettings } from '@/lib/device/buildSettings';

void preventAutoHideAsync();

const services = deviceServices(Constants.expoConfig?.extra as BuildSettings);

registerRootComponent(function Hollowlog() {
  return <App services={services} />;
});

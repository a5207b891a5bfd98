import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Services } from '../services';

export const watchOnline: Services['watchOnline'] = (listener) => {
  const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
  // Android announces no change to a phone that starts with no network.
  getNetworkStateAsync().then(report, () => {});
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
};

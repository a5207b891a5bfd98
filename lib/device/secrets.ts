import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStore } from '../services';

/** SecureStore refuses the colons and brackets in Firebase's keys. */
const allowed = (key: string) => key.replace(/[^\w.-]/g, '_');

export const secrets: KeyValueStore = {
  getItem: (key) => getItemAsync(allowed(key)),
  setItem: (key, value) => setItemAsync(allowed(key), value),
  removeItem: (key) => deleteItemAsync(allowed(key)),
};

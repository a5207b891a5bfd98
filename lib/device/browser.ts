import { makeRedirectUri } from 'expo-auth-session';
import { openURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { Services } from '../services';
import { CALLBACK_PATH } from '../session/callback';

const callbackUrl = () => makeRedirectUri({ path: CALLBACK_PATH });

export const browser: Services['browser'] = {
  open: openURL,
  callbackUrl,
  async authorize(url) {
    const result = await openAuthSessionAsync(url, callbackUrl());
    return result.type === 'success' ? result.url : null;
  },
};

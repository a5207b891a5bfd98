import '@expo/metro-runtime';
import './panel/frame.css';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createPortal } from 'react-dom';

import { App } from '@/App';
import { isSignInCallback } from '@/lib/session/callback';

import { browserServices } from './browser/services';
import { Panel } from './panel/Panel';

if (isSignInCallback(location.href)) {
  // This is the sign-in pop-up. It hands the portal's answer to the app's own tab.
  maybeCompleteAuthSession();
} else {
  const services = browserServices();
  registerRootComponent(function HollowlogInBrowser() {
    return (
      <>
        <App services={services} />
        {createPortal(<Panel />, document.body)}
      </>
    );
  });
}

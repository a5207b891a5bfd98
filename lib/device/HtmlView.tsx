import { useState } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../services';

/**
 * The app's own script, which the page's content policy does not bind. It takes every tap on a
 * link, because Android follows a link anyway if the app is slow to refuse it.
 */
const BRIDGE = `
  var send = function (message) { window.ReactNativeWebView.postMessage(JSON.stringify(message)); };
  new ResizeObserver(function () { send({ height: document.body.offsetHeight }); }).observe(document.body);
  document.onclick = function (event) {
    var link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    send({ href: link.getAttribute('href') });
  };
  true;`;

export function HtmlView({ html, label, height, onContentHeight, onLink }: HtmlViewProps) {
  // The view stays blank after the OS terminates its render process, unless it is remounted.
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = () => setMountCount(mountCount + 1);
  return (
    <WebView
      key={mountCount}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      accessibilityLabel={label}
      source={{ html }}
      containerStyle={{ flex: 0, height }}
      style={{ backgroundColor: 'transparent' }}
      injectedJavaScript={BRIDGE}
      onMessage={({ nativeEvent }) => {
        const message = JSON.parse(nativeEvent.data) as { height: number } | { href: string };
        if ('href' in message) onLink(message.href);
        else onContentHeight(message.height);
      }}
      // An origin outside this list would be handed to the system without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      scrollEnabled={false}
      textZoom={100}
    />
  );
}

import { WebView } from 'react-native-webview';

import type { GameViewProps } from '@/platform/gameView';

// A URL outside the whitelist opens in the system browser, so every URL has to pass it.
const ORIGIN_WHITELIST = ['*'];

// iOS also asks about the host document and the game's frame, and about their fragment links.
const OWN_DOCUMENT_URL = /^about:(blank|srcdoc)(#|%23|$)/;

/**
 * Android allows a navigation that JavaScript has not rejected within 250 ms, so these settings
 * only back up the host document's policy. Without `onMessage`, no bridge to the app exists.
 */
export function NativeGameView({ html, label, onLoad, onError }: GameViewProps) {
  return (
    <WebView
      aria-label={label}
      source={{ html, baseUrl: 'about:blank' }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => OWN_DOCUMENT_URL.test(url)}
      // Without this handler, both platforms load the URL of a new window.
      onOpenWindow={() => undefined}
      incognito
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
      allowFileAccess={false}
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      mediaCapturePermissionGrantType="deny"
      // A link preview loads its URL outside the document.
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      bounces={false}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

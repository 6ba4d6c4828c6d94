import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NativeGameView } from './NativeGameView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const { createOnShouldStartLoadWithRequest } = jest.requireActual(
  'react-native-webview/lib/WebViewShared',
);

function renderWebView(onError = jest.fn()) {
  render(<NativeGameView html="<p>" label="Game" onLoad={jest.fn()} onError={onError} />);
  return screen.getByLabelText('Game').props;
}

/** Passes a navigation through the library's own whitelist logic. */
function isNavigationAllowed(url: string): boolean {
  const { originWhitelist, onShouldStartLoadWithRequest } = renderWebView();
  const loadRequest = jest.fn();
  const handleRequest = createOnShouldStartLoadWithRequest(
    loadRequest,
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  handleRequest({ nativeEvent: { url } });
  return loadRequest.mock.calls[0][0];
}

it.each(['about:blank', 'about:srcdoc', 'about:srcdoc#level-2'])('loads %s', (url) => {
  expect(isNavigationAllowed(url)).toBe(true);
});

it.each([
  'https://school.example/',
  'https://school.example/about:blank',
  'file:///documents/account.db',
  'data:text/html,page',
  'mailto:teacher@school.example',
  'intent://scan',
])('rejects %s without handing it to the system', (url) => {
  expect(isNavigationAllowed(url)).toBe(false);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('gives the game no files, storage or bridge', () => {
  const props = renderWebView();

  expect(props).toMatchObject({
    incognito: true,
    domStorageEnabled: false,
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
  });
  expect(props.onMessage).toBeUndefined();
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('reports %s', (eventName) => {
  const onError = jest.fn();

  renderWebView(onError)[eventName]();

  expect(onError).toHaveBeenCalled();
});

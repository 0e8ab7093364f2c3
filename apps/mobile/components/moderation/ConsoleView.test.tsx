import { runInNewContext } from 'node:vm';
import { accountApi } from '@buddy/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { SERVER_URL } from '@/lib/api/server-url';
import { keyOf } from '@/lib/cache/queries';
import { CONSOLE_URL } from '@/lib/moderation/handover';
import { renderScreen } from '@/testing/render';
import { ConsoleView } from './ConsoleView';

const mockInject = jest.fn();
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
    return createElement(require('react-native').View, { ...props, testID: 'web view' });
  },
}));

const ELSEWHERE = [
  'https://example.com/',
  `${SERVER_URL}.example.com/app/moderation/embedded`,
  `${SERVER_URL}/app/`,
];
const webView = () => screen.getByTestId('web view');
const signal = (data, url = CONSOLE_URL) => fireEvent(webView(), 'message', { nativeEvent: { data, url } });

/** What the injected script hands to a page at this address. */
function handedTo(href) {
  const events = [];
  runInNewContext(mockInject.mock.lastCall[0], {
    location: { href },
    dispatchEvent: (event) => events.push(event.detail),
    CustomEvent: function (_name, { detail }) {
      this.detail = detail;
    },
  });
  return events;
}

beforeEach(() => mockInject.mockClear());

test.each([
  ['iOS', CONSOLE_URL],
  ['Android', SERVER_URL],
])('the token goes to the console’s page once it asks, as %s reports that', (_platform, sender) => {
  renderScreen(ConsoleView);
  expect(JSON.stringify(webView().props.source)).not.toContain('test-token');
  expect(webView().props).toMatchObject({ incognito: true, cacheEnabled: false });

  signal('ready', sender);
  expect(handedTo(CONSOLE_URL)).toEqual([{ token: 'test-token', theme: 'light', language: 'en' }]);
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test.each(ELSEWHERE)('%s is not opened, not answered, and gets nothing from the script', (url) => {
  renderScreen(ConsoleView);
  expect(webView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
  signal('ready', url);
  expect(mockInject).not.toHaveBeenCalled();

  signal('ready');
  expect(handedTo(url)).toEqual([]);
});

test('a page that fails to load offers Retry', () => {
  renderScreen(ConsoleView);
  fireEvent(webView(), 'error');
  expect(screen.queryByTestId('web view')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(webView()).toBeOnTheScreen();
});

test('a refused token has the app check its own sign-in', () => {
  const { client } = renderScreen(ConsoleView);
  signal('refused');
  expect(client.getQueryState(keyOf(accountApi.read)).isInvalidated).toBe(true);
  expect(mockInject).not.toHaveBeenCalled();
});

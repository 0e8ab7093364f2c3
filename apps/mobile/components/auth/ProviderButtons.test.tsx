import { accountApi, oauthApi } from '@buddy/core';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { buildOptions } from '@/lib/build-options';
import { useSession } from '@/stores/session';
import { renderScreen } from '@/testing/render';
import { cannedReplies, refuse } from '@/testing/replies';
import { anAccount } from '@/testing/samples';

jest.mock('@/lib/build-options');
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const APPLE = 'Sign in with Apple';
const GOOGLE = 'Sign in with Google';
const ALL_KEYS = { appleSignIn: true, googleWebClientId: 'web', googleIosClientId: 'ios' };
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));

beforeEach(() => {
  signInAsync.mockReset().mockResolvedValue({ identityToken: 'from-apple', authorizationCode: 'code' });
});
afterEach(() => void (Platform.OS = 'ios'));

async function openWelcome({
  build = ALL_KEYS,
  server = {},
  reply = { token: 'ours', user: anAccount() },
} = {}) {
  buildOptions.mockReturnValue(build);
  const info = {
    codeDelivery: 'email',
    contactEmail: null,
    mapboxToken: null,
    appleSignIn: true,
    googleSignIn: true,
  };
  const calls = cannedReplies([accountApi.serverInfo, { ...info, ...server }], [oauthApi.exchange, reply]);
  const { client } = renderScreen(WelcomeScreen, { account: null });
  await waitFor(() => expect(client.isFetching()).toBe(0));
  await settle();
  return () => calls.filter(({ endpoint }) => endpoint === oauthApi.exchange).map(({ body }) => body);
}

function pledgeAndPress(label) {
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByLabelText(label));
}

test.each([
  ['ios', {}, [APPLE, GOOGLE]],
  ['android', {}, [GOOGLE]],
  ['ios', { build: {} }, []],
  ['ios', { build: { googleWebClientId: 'web' } }, []],
  ['ios', { server: { appleSignIn: false } }, [GOOGLE]],
  ['ios', { server: { googleSignIn: false } }, [APPLE]],
])('%s with %j offers %j', async (platform, setup, offered) => {
  Platform.OS = platform;
  await openWelcome(setup);
  expect([APPLE, GOOGLE].filter((label) => screen.queryByLabelText(label))).toEqual(offered);
});

test('the pledge comes before the provider’s sheet', async () => {
  await openWelcome();
  fireEvent.press(screen.getByLabelText(APPLE));
  expect(await screen.findByText('Please accept the pledge to continue.')).toBeOnTheScreen();
  await settle();
  expect(signInAsync).not.toHaveBeenCalled();
});

test('Apple gets the nonce’s hash, and the server gets the nonce', async () => {
  const sent = await openWelcome();
  pledgeAndPress(APPLE);
  await waitFor(() => expect(useSession.getState().token).toBe('ours'));

  const [{ nonce, ...rest }] = sent();
  expect(rest).toEqual({
    provider: 'apple',
    idToken: 'from-apple',
    authorizationCode: 'code',
    pledgeAccepted: true,
  });
  expect(signInAsync.mock.calls[0][0].nonce).toBe(`SHA-256 of ${nonce}`);
  await settle();
});

test('Google’s token is exchanged, and its own session is not kept', async () => {
  const signOut = jest.spyOn(GoogleSignin, 'signOut');
  const sent = await openWelcome();
  pledgeAndPress(GOOGLE);
  await waitFor(() => expect(useSession.getState().token).toBe('ours'));

  expect(sent()).toEqual([{ provider: 'google', idToken: 'mockIdToken', pledgeAccepted: true }]);
  expect(signOut).toHaveBeenCalled();
  await settle();
});

test.each([APPLE, GOOGLE])('closing the sheet of "%s" is not a failure', async (label) => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  const google = jest.spyOn(GoogleSignin, 'signIn').mockResolvedValue({ type: 'cancelled', data: null });
  const sent = await openWelcome();
  pledgeAndPress(label);
  await waitFor(() => expect(label === APPLE ? signInAsync : google).toHaveBeenCalled());
  await settle();

  expect(sent()).toEqual([]);
  expect(screen.queryByText(/didn’t go through/)).toBeNull();
  google.mockRestore();
});

test.each([
  [refuse('email_unvouched', 'Please sign in with an emailed code.'), /sign in with an emailed code/],
  [refuse('invalid_identity', 'idToken: expired'), /didn’t go through/],
])('%j is explained', async (reply, explanation) => {
  await openWelcome({ reply });
  pledgeAndPress(GOOGLE);
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(useSession.getState().token).toBeNull();
});

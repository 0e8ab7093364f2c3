import { accountApi } from '@buddy/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/stores/session';
import { renderScreen } from '@/testing/render';
import { cannedReplies, refuse } from '@/testing/replies';
import { anAccount } from '@/testing/samples';
import { WelcomeScreen } from './WelcomeScreen';

function askForCode(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

test('no code is sent without the pledge or to a malformed address', async () => {
  const calls = cannedReplies([accountApi.sendCode]);
  renderScreen(WelcomeScreen, { account: null });
  askForCode('mia');

  expect(await screen.findByText('Please accept the pledge to continue.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(calls).toEqual([]);
});

test('a wrong code is explained, and a pasted right one signs in', async () => {
  const calls = cannedReplies(
    [accountApi.sendCode],
    [
      accountApi.verifyCode,
      ({ body }) =>
        body.code === '123456'
          ? { token: 'fresh', user: anAccount() }
          : refuse('wrong_code', 'That code is wrong.'),
    ],
  );
  renderScreen(WelcomeScreen, { account: null });
  fireEvent.press(screen.getByRole('checkbox'));
  askForCode(' Mia@Example.com ');

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '111111');
  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '１２３ ４５６');

  await waitFor(() => expect(useSession.getState().token).toBe('fresh'));
  expect(calls.at(-1).body).toEqual({ email: 'mia@example.com', code: '123456', pledgeAccepted: true });
});

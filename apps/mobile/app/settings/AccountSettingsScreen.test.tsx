import { accountApi } from '@buddy/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/stores/session';
import { useToast } from '@/stores/toast';
import { renderScreen } from '@/testing/render';
import { cannedReplies, refuse } from '@/testing/replies';
import { AccountSettingsScreen } from './AccountSettingsScreen';

test('a switch moves at once, and moves back with a reason when it cannot be saved', async () => {
  let answer;
  cannedReplies([accountApi.change, () => new Promise((resolve) => (answer = resolve))]);
  renderScreen(AccountSettingsScreen);
  const toggle = () => screen.getByRole('switch', { name: 'Chat messages' });

  fireEvent(toggle(), 'valueChange', false);
  await waitFor(() => expect(toggle()).not.toBeChecked());
  answer(refuse('unavailable', 'Try later.'));

  await waitFor(() => expect(toggle()).toBeChecked());
  expect(useToast.getState().toast.text).toBe('Try later.');
});

test('the session ends only once the server has deleted the account', async () => {
  renderScreen(AccountSettingsScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(useSession.getState().token).toBe('test-token');

  cannedReplies([accountApi.remove]);
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  await waitFor(() => expect(useSession.getState()).toMatchObject({ token: null, ending: 'deleted' }));
});

import { randomUUID } from 'node:crypto';
import { blocksApi, reportsApi } from '@buddy/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { useToast } from '@/stores/toast';
import { renderScreen } from '@/testing/render';
import { cannedReplies, refuse } from '@/testing/replies';
import { OwnerMenu } from './OwnerMenu';
import { SafetyHost } from './SafetyHost';

const subject = { targetUserId: randomUUID(), conversationId: randomUUID() };
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

function openMenu() {
  const { navigation } = renderScreen(() => (
    <SafetyHost>
      <OwnerMenu subject={subject} nickname="Ken" />
    </SafetyHost>
  ));
  press('More');
  return () => navigation.getCurrentRoute().name;
}

test('blocking asks first, in the sheet that is already open', async () => {
  const calls = cannedReplies([blocksApi.add]);
  const currentScreen = openMenu();
  const sheet = screen.UNSAFE_getByType(Modal).instance;
  press('Block');
  expect(screen.getByText('Block Ken?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(sheet);
  expect(calls).toEqual([]);

  press('Block');
  await waitFor(() => expect(currentScreen()).toBe('Tabs'));
  expect(calls[0].body).toEqual({ userId: subject.targetUserId });
  expect(useToast.getState().toast?.text).toMatch(/^Blocked/);
});

test('a refused report says why, and keeps what was written', async () => {
  const calls = cannedReplies([reportsApi.send, refuse('too_often', 'That is enough for today.')]);
  const currentScreen = openMenu();
  press('Report');
  expect(screen.getByText(/a copy of this chat’s latest messages/)).toBeOnTheScreen();
  press('Harassment', 'radio');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Rude');
  press('Report and block');

  expect(await screen.findByText('That is enough for today.')).toBeOnTheScreen();
  expect(calls[0].body).toEqual({ ...subject, reason: 'harassment', detail: 'Rude' });
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Rude');
  expect(currentScreen()).toBe('UnderTest');
});

import { dogsApi, requestsApi } from '@buddy/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { renderScreen } from '@/testing/render';
import { cannedReplies, pageOf, refuse } from '@/testing/replies';
import { aDogProfile, uuid } from '@/testing/samples';
import { HelloButton } from './HelloButton';

const myDog = (number, changes) => ({
  ...aDogProfile(number),
  hidden: false,
  proofStatus: 'none',
  proof: null,
  proofNote: '',
  hiddenNote: '',
  ownerId: uuid(9000),
  createdAt: '2027-01-05T09:00:00.000Z',
  ...changes,
});
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function show(changes) {
  return renderScreen(() => <HelloButton dog={aDogProfile(1, changes)} />);
}

test.each([
  [{ state: 'sent', requestId: uuid(2) }, 'Request pending', true],
  [{ state: 'received', requestId: uuid(2) }, 'Answer request', false],
  [{ state: 'friends', conversationId: uuid(2) }, 'Open chat', false],
  [{ state: 'waiting', until: '2099-03-10T12:00:00.000Z' }, /^Ask again: Mar 1[01], 2099/, true],
  [{ state: 'waiting', until: '2020-03-10T12:00:00.000Z' }, 'Say hello', false],
])('%j shows "%s"', async (standing, name, disabled) => {
  const { client } = show({ standing });
  await waitFor(() => expect(client.isFetching()).toBe(0));
  expect(screen.getByRole('button', { name, disabled })).toBeOnTheScreen();
});

test('a hello goes from the chosen dog, asks about a sale, and keeps its text when refused', async () => {
  const calls = cannedReplies(
    [dogsApi.mine, pageOf([myDog(7), myDog(8), myDog(9, { hidden: true })])],
    [requestsApi.send, refuse('request_limit', 'Enough for today.')],
  );
  const alert = jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _text, buttons) => buttons.at(-1).onPress());
  show({ cautions: 'Pulls hard' });
  press('Say hello');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dog 8' }));
  expect(screen.queryByRole('radio', { name: 'Dog 9' })).toBeNull();
  expect(screen.getByText('Pulls hard')).toBeOnTheScreen();
  press('Send');
  await screen.findByText('Please fill this in.');

  fireEvent.changeText(screen.getByLabelText('Message'), 'Puppies for sale');
  press('Send');
  await screen.findByText('Enough for today.');
  expect(alert.mock.calls[0][0]).toBe('This is only for walk friends');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Puppies for sale');
  await waitFor(() => expect(calls.at(-1).body).toMatchObject({ fromDogId: uuid(8), toDogId: uuid(1) }));
});

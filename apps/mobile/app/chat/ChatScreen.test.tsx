import { chatApi } from '@buddy/core';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { localPush } from '@/lib/push/local-push';
import { setChatDraft } from '@/stores/chat-drafts';
import { draftKey } from '@/stores/draft-store';
import { outboxOf } from '@/stores/outbox';
import { hideToast, useToast } from '@/stores/toast';
import { aChat, aMessage, CHAT_ID, fakeSocket, FRIEND } from '@/testing/fake-socket';
import { renderScreen } from '@/testing/render';
import { cannedReplies, pageOf } from '@/testing/replies';
import { anAccount, uuid } from '@/testing/samples';
import { ChatScreen } from './ChatScreen';

function LiveChat(props) {
  useLiveUpdates();
  return <ChatScreen {...props} />;
}

async function openChat({ chat = aChat(), history = () => pageOf([aMessage(1)]), account } = {}) {
  cannedReplies([chatApi.read, chat], [chatApi.messages, history]);
  const rendered = renderScreen(LiveChat, { params: { conversationId: CHAT_ID }, account });
  await screen.findByText('Message 1');
  return rendered;
}

function write(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

beforeEach(async () => {
  await outboxOf(anAccount().id).erase();
  setChatDraft(draftKey(anAccount().id, CHAT_ID), '');
  focusManager.setFocused(true);
  hideToast();
});

test('a message shows as sent, then as read', async () => {
  const server = fakeSocket();
  await openChat();
  write(' See you there ');
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(screen.getAllByText('See you there')).toHaveLength(1);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  act(() => server.push({ type: 'read', conversationId: CHAT_ID, readerId: FRIEND.id, upTo: 100 }));
  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

test('a refused message offers Retry, which sends it under the same clientId', async () => {
  let refusing = true;
  const server = fakeSocket(({ body, clientId }) =>
    refusing && body === 'First'
      ? { type: 'refused', clientId, code: 'internal', message: 'Oops.' }
      : undefined,
  );
  await openChat();
  write('First');
  write('Second');
  expect(await screen.findByText('Not sent. Oops.')).toBeOnTheScreen();
  await screen.findByText(/· Sent$/);

  refusing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(server.stored).toMatchObject([{ body: 'Second' }, { body: 'First' }]));
  const tries = server.received.filter(({ body }) => body === 'First');
  expect(tries).toEqual([tries[0], tries[0]]);
});

test('text past the limit is kept, and cannot be sent', async () => {
  fakeSocket();
  await openChat();
  write('🐕'.repeat(1001));
  expect(screen.getByText(/1001\/1000/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('nothing is read in the background, and coming back reconnects and fetches what was missed', async () => {
  const server = fakeSocket();
  const history = [aMessage(1)];
  await openChat({ history: () => pageOf(history) });
  const lastRead = () => server.received.findLast(({ type }) => type === 'read')?.upTo;
  await waitFor(() => expect(lastRead()).toBe(1));

  act(() => focusManager.setFocused(false));
  act(() => server.push({ type: 'message.new', message: aMessage(2) }));
  await screen.findByText('Message 2');
  expect(lastRead()).toBe(1);

  history.unshift(aMessage(3), aMessage(2));
  act(() => focusManager.setFocused(true));
  await screen.findByText('Message 3');
  await waitFor(() => expect(lastRead()).toBe(3));
  expect(server.sockets.map(({ closed }) => closed)).toEqual([true, undefined]);
});

test('a message that arrives during a slow read is not overwritten by it', async () => {
  const server = fakeSocket();
  let reply = pageOf([aMessage(1)]);
  const { client } = await openChat({ history: () => reply });
  let finish;
  reply = new Promise((resolve) => (finish = resolve));
  await act(async () => void client.invalidateQueries());
  act(() => server.push({ type: 'message.new', message: aMessage(2) }));
  finish(pageOf([aMessage(1, { body: 'Read again' })]));

  await screen.findByText('Read again');
  expect(screen.getByText('Message 2')).toBeOnTheScreen();
});

test('a deleted owner’s chat can be read but not written in', async () => {
  fakeSocket();
  await openChat({ chat: aChat({ owner: null }) });
  expect(screen.getByLabelText('Deleted user: Message 1')).toBeOnTheScreen();
  expect(screen.getByText(/This chat is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test.each([
  ['notifyChat', { kind: 'chat', conversationId: uuid(1) }],
  ['notifyRequests', { kind: 'requests' }],
  ['notifyNotices', { kind: 'notices' }],
])('%s governs its own alert, and the open chat raises none', async (toggle, event) => {
  fakeSocket();
  for (const on of [false, true]) {
    await openChat({
      account: anAccount({ notifyChat: !on, notifyRequests: !on, notifyNotices: !on, [toggle]: on }),
    });
    localPush.emit({ kind: 'chat', conversationId: CHAT_ID });
    localPush.emit(event);
    expect(useToast.getState().toast !== null).toBe(on);
    screen.unmount();
  }
});

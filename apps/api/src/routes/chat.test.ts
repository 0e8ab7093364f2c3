import { accountApi, chatApi, dogsApi } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { blocks, messages, users } from '../db/schema';
import { connectedFriends } from '../testing/friends';
import { useTestServer, type TestOwner } from '../testing/server';
import { befriend, connect } from '../testing/socket';

const server = useTestServer();

const unread = async (owner: TestOwner) => (await owner.call(accountApi.badges)).messages;

test('a message is stored, acknowledged, and passed to every device of both members', async () => {
  const { ken, id, hanas, kens } = await connectedFriends(server);
  const tablet = await connect(server.url, ken);
  const ack = await hanas.say(id, ' <b>Park at six?</b> ', 'first');
  const [message] = (await ken.call(chatApi.messages, { params: { id } })).items;
  expect(message).toMatchObject({ seq: 2, body: '<b>Park at six?</b>', readAt: null });
  expect(ack).toEqual({ type: 'message.ack', clientId: 'first', message });
  for (const link of [hanas, kens, tablet]) expect((await link.next('message.new')).message).toEqual(message);
});

test('a repeated clientId gets the same answer and stores nothing, and is its sender’s own', async () => {
  const { id, hanas, kens } = await connectedFriends(server);
  const first = await hanas.say(id, 'One', 'same');
  expect(await hanas.say(id, 'Two', 'same')).toEqual(first);
  expect(await kens.say(id, 'Three', 'same')).toMatchObject({ message: { seq: 3, body: 'Three' } });
});

test('a message has 1 to 1000 characters', async () => {
  const { id, hanas } = await connectedFriends(server);
  for (const body of ['', ' \n', '🐕'.repeat(1001)]) {
    expect(await hanas.say(id, body, 'bad')).toMatchObject({ clientId: 'bad', code: 'invalid_input' });
  }
  expect(await hanas.say(id, '🐕'.repeat(1000))).toMatchObject({ message: { seq: 2 } });
});

test('reading lowers the unread count and tells the writer', async () => {
  const { hana, ken, id, hanas, kens } = await connectedFriends(server);
  for (const body of ['a', 'b', 'c']) await hanas.say(id, body);
  await kens.say(id, 'd');
  expect([await unread(hana), await unread(ken)]).toEqual([1, 3]);

  kens.send({ type: 'read', conversationId: id, upTo: 3 });
  expect(await hanas.next('read')).toEqual({ type: 'read', conversationId: id, upTo: 3, readerId: ken.id });
  expect(await ken.call(chatApi.read, { params: { id } })).toMatchObject({ unread: 1 });
  kens.send({ type: 'read', conversationId: id });
  expect(await hanas.next('read')).toMatchObject({ upTo: 5 });
  expect([await unread(hana), await unread(ken)]).toEqual([1, 0]);
  const { items } = await hana.call(chatApi.messages, { params: { id } });
  expect(items.filter(({ readAt }) => !readAt).map(({ body }) => body)).toEqual(['d']);
});

test('history is paged newest first, and can start after a known message', async () => {
  const { ken, id, hanas } = await connectedFriends(server);
  for (const body of 'abcdef') await hanas.say(id, body);
  const read = (query: object) => ken.call(chatApi.messages, { params: { id }, query });
  const first = await read({ after: 2, limit: 3 });
  const second = await read({ after: 2, limit: 3, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ seq }) => seq)).toEqual([7, 6, 5, 4, 3]);
  expect(second.nextCursor).toBeNull();
});

test('chats are listed by their latest message, page by page', async () => {
  const { hana, id, kens } = await connectedFriends(server);
  const newer = await befriend(await server.addOwner(), hana);
  await kens.say(id, 'Still there?');
  const first = await hana.call(chatApi.list, { query: { limit: 1 } });
  const second = await hana.call(chatApi.list, { query: { limit: 1, cursor: first.nextCursor! } });
  expect(first.items).toMatchObject([{ id, unread: 1, owner: { nickname: 'Ken' } }]);
  expect(second).toMatchObject({ items: [{ id: newer, unread: 0 }], nextCursor: null });
});

test('nobody else reads, writes or hears a chat', async () => {
  const { id, hanas, kens } = await connectedFriends(server);
  const outsider = await server.addOwner();
  const link = await connect(server.url, outsider);
  await hanas.say(id, 'Private');
  await kens.next('message.new');
  for (const endpoint of [chatApi.read, chatApi.messages]) {
    await expect(outsider.call(endpoint, { params: { id } })).rejects.toMatchObject({ status: 404 });
  }
  expect(await link.say(id, 'Hello')).toMatchObject({ type: 'refused' });
  link.send({ type: 'read', conversationId: id });
  await link.settle();
  expect(link.frames.map(({ type }) => type)).toEqual(['ready', 'refused', 'refused', 'pong']);
  expect((await outsider.call(chatApi.list)).items).toEqual([]);
});

test('a block hides the chat from both and refuses open sockets, without saying why', async () => {
  const { hana, ken, id, hanas, kens } = await connectedFriends(server);
  const before = await hanas.say(id, 'Before', 'before');
  await server.db.insert(blocks).values({ blockerId: ken.id, blockedId: hana.id, createdAt: new Date() });

  const refusal = await hanas.say(id, 'After', 'after');
  expect(refusal).toMatchObject({ type: 'refused', code: 'chat_closed' });
  expect(refusal).toEqual(await hanas.say(hana.id, 'To no chat at all', 'after'));
  expect(await kens.say(id, 'After')).toMatchObject({ code: 'chat_closed' });
  expect(await hanas.say(id, 'Before', 'before')).toEqual(before);
  for (const owner of [hana, ken]) {
    expect((await owner.call(chatApi.list)).items).toEqual([]);
    expect(await unread(owner)).toBe(0);
    await expect(owner.call(chatApi.messages, { params: { id } })).rejects.toMatchObject({ status: 404 });
  }

  await server.db.delete(blocks);
  expect(await hanas.say(id, 'After', 'after')).toMatchObject({ message: { seq: 3 } });
});

test('a chat outlives a dog, and is closed once the other owner has gone', async () => {
  const { hana, ken, id, hanas, kens } = await connectedFriends(server);
  await hana.call(dogsApi.remove, { params: { id: hana.dog.id } });
  await hanas.say(id, 'Goodbye');
  expect(await ken.call(chatApi.read, { params: { id } })).toMatchObject({
    owner: { id: hana.id },
    dog: null,
  });

  await server.db.delete(users).where(eq(users.id, hana.id));
  expect((await ken.call(chatApi.list)).items).toMatchObject([
    { owner: null, unread: 1, lastMessage: { senderId: null, body: 'Goodbye' } },
  ]);
  expect(await kens.say(id, 'Wait')).toMatchObject({ code: 'chat_closed' });
  kens.send({ type: 'read', conversationId: id });
  await kens.next('read');
  expect([await unread(ken), await server.db.$count(messages)]).toEqual([0, 2]);
});

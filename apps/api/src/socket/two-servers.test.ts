import { accountApi, blocksApi, chatApi, SOCKET_CLOSE_CODES } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServer, type RunningServer } from '../start';
import { TEST_DATABASE_URL } from '../testing/databases';
import { connectedFriends } from '../testing/friends';
import { useTestServer } from '../testing/server';
import { connect } from '../testing/socket';

describe.runIf(TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  const server = useTestServer();
  let second: RunningServer;
  beforeAll(async () => {
    second = await startServer({ mode: 'serve', env: { ...server.env, LOG_LEVEL: 'error' } });
  });
  afterAll(() => second.close());

  const friendsApart = () => connectedFriends(server, second.url);

  test('the longest message and its read mark cross over', async () => {
    const { ken, id, hanas, kens } = await friendsApart();
    const body = '🐕'.repeat(1000);
    await hanas.say(id, body);
    expect(await kens.next('message.new')).toMatchObject({ message: { body } });
    kens.send({ type: 'read', conversationId: id });
    expect(await hanas.next('read')).toMatchObject({ readerId: ken.id, upTo: 2 });
  });

  test('both writing at once hear every message once, in the same order', async () => {
    const { id, hanas, kens } = await friendsApart();
    const count = 60;
    await Promise.all(
      Array.from({ length: count }, (_, index) => (index % 2 ? hanas : kens).say(id, `${index}`)),
    );
    const inOrder = Array.from({ length: count }, (_, index) => index + 2);
    for (const { frames } of [hanas, kens]) {
      const heard = () =>
        frames.flatMap((frame) => (frame.type === 'message.new' ? [frame.message.seq] : []));
      await expect.poll(heard).toEqual(inOrder);
    }
  });

  test('one clientId sent to both at once is stored once', { repeats: 4 }, async () => {
    const { hana, id, hanas } = await friendsApart();
    const tablet = await connect(second.url, hana);
    const [one, other] = await Promise.all([hanas, tablet].map((link) => link.say(id, 'Once', 'same')));
    expect(one).toMatchObject({ message: { seq: 2 } });
    expect(other).toEqual(one);
  });

  test('a block or a sign-out on one holds on the other', async () => {
    const { hana, ken, id, kens } = await friendsApart();
    await hana.call(blocksApi.add, { body: { userId: ken.id } });
    expect(await kens.say(id, 'Hello?')).toMatchObject({ code: 'chat_closed' });
    await ken.call(accountApi.signOut);
    expect(await kens.closed).toBe(SOCKET_CLOSE_CODES.signInEnded);
  });

  test('after a lost LISTEN connection, sockets are closed so that they catch up', async () => {
    const { hana, ken, id, hanas, kens } = await friendsApart();
    await server.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    expect(await hanas.say(id, 'Unheard')).toMatchObject({ type: 'message.ack' });
    expect([await hanas.closed, await kens.closed]).toEqual(Array(2).fill(SOCKET_CLOSE_CODES.catchUp));

    const kensAgain = await connect(second.url, ken);
    const missed = await ken.call(chatApi.messages, { params: { id }, query: { after: 1 } });
    expect(missed.items).toMatchObject([{ body: 'Unheard' }]);
    await (await connect(server.url, hana)).say(id, 'Heard');
    expect(await kensAgain.next('message.new')).toMatchObject({ message: { body: 'Heard' } });
  });
});

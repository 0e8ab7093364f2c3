import { blocksApi, chatApi } from '@buddy/core';
import { describe, expect, test } from 'vitest';
import { messages } from '../db/schema';
import { TEST_DATABASE_URL } from '../testing/databases';
import { connectedFriends } from '../testing/friends';
import { untilOneWaits } from '../testing/rows';
import { useTestServer } from '../testing/server';
import { placeBlock } from './blocks';
import { inTransaction } from './context';
import { sendMessage } from './send-message';

describe.runIf(TEST_DATABASE_URL)('on a PostgreSQL server', () => {
  const server = useTestServer();
  const asViewer = ({ id }) => ({ id, role: 'owner', homeCell: null });

  /** Holds a message's commit back until `meanwhile` has run into it. */
  function whileSending(sender, conversationId, meanwhile) {
    return inTransaction(server.context, async (context) => {
      await sendMessage(context, asViewer(sender), { conversationId, clientId: 'late', body: 'Late' });
      meanwhile();
      await untilOneWaits(server);
    });
  }

  test('a read mark that waits behind a new message does not claim it', async () => {
    const { hana, ken, id, hanas, kens } = await connectedFriends(server);
    await hanas.say(id, 'Seen');
    await whileSending(hana, id, () => kens.send({ type: 'read', conversationId: id }));

    expect(await hanas.next('read')).toMatchObject({ upTo: 2 });
    expect(await ken.call(chatApi.read, { params: { id } })).toMatchObject({
      unread: 1,
      lastMessage: { seq: 3, readAt: null },
    });
  });

  test('a block is not confirmed until a message under way is in', async () => {
    const { hana, ken, id } = await connectedFriends(server);
    let blocking;
    await whileSending(hana, id, () => (blocking = ken.call(blocksApi.add, { body: { userId: hana.id } })));

    await blocking;
    expect(await server.db.$count(messages)).toBe(2);
  });

  // A chat stores its members in id order, and the trigger checks each direction apart.
  test.each([
    ['hanas', 'lower'],
    ['hanas', 'higher'],
    ['kens', 'lower'],
    ['kens', 'higher'],
  ])('a message on %s socket is refused when it meets a block by the %s id', async (side, rank) => {
    const { hana, ken, id, ...links } = await connectedFriends(server);
    const [blocker, blocked] = hana.id < ken.id === (rank === 'lower') ? [hana, ken] : [ken, hana];
    let answer;
    await inTransaction(server.context, async (context) => {
      await placeBlock(context, asViewer(blocker), blocked.id);
      answer = links[side].say(id, 'Too late');
      await untilOneWaits(server);
    });

    expect(await answer).toMatchObject({ type: 'refused', code: 'chat_closed' });
    expect(await server.db.$count(messages)).toBe(1);
  });
});

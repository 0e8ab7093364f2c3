import { blocksApi, chatApi } from '@buddy/core';
import { describe, expect, test } from 'vitest';
import { messages } from '../db/schema';
import { TEST_DATABASE_URL } from '../testing/databases';
import { untilOneWaits } from '../testing/rows';
import { useTestServer } from '../testing/server';
import { befriend, connect } from '../testing/socket';
import { placeBlock } from './blocks';
import { inTransaction } from './context';
import { sendMessage } from './send-message';

describe.runIf(TEST_DATABASE_URL)('on a PostgreSQL server', () => {
  const server = useTestServer();
  const asViewer = ({ id }) => ({ id, role: 'owner', homeCell: null });

  async function friends() {
    const [hana, ken] = [await server.addOwner(), await server.addOwner()];
    const id = await befriend(hana, ken);
    return { hana, ken, id, hanas: await connect(server.url, hana), kens: await connect(server.url, ken) };
  }

  /** Holds a message's commit back until `meanwhile` has run into it. */
  function whileSending(sender, conversationId, meanwhile) {
    return inTransaction(server.context, async (context) => {
      await sendMessage(context, asViewer(sender), { conversationId, clientId: 'late', body: 'Late' });
      meanwhile();
      await untilOneWaits(server);
    });
  }

  test('a read mark that waits behind a new message does not claim it', async () => {
    const { hana, ken, id, hanas, kens } = await friends();
    await hanas.say(id, 'Seen');
    await whileSending(hana, id, () => kens.send({ type: 'read', conversationId: id }));

    expect(await hanas.next('read')).toMatchObject({ upTo: 2 });
    expect(await ken.call(chatApi.read, { params: { id } })).toMatchObject({
      unread: 1,
      lastMessage: { seq: 3, readAt: null },
    });
  });

  test('a block is not confirmed until a message under way is in', async () => {
    const { hana, ken, id } = await friends();
    let blocking;
    await whileSending(hana, id, () => (blocking = ken.call(blocksApi.add, { body: { userId: hana.id } })));

    await blocking;
    expect(await server.db.$count(messages)).toBe(2);
  });

  test.each(['hanas', 'kens'])(
    'a message that meets a block under way is refused, on %s socket',
    async (side) => {
      const { hana, ken, id, ...links } = await friends();
      let answer;
      await inTransaction(server.context, async (context) => {
        await placeBlock(context, asViewer(ken), hana.id);
        answer = links[side].say(id, 'Too late');
        await untilOneWaits(server);
      });

      expect(await answer).toMatchObject({ type: 'refused', code: 'chat_closed' });
      expect(await server.db.$count(messages)).toBe(1);
    },
  );
});

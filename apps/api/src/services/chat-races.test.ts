import { chatApi } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { TEST_DATABASE_URL } from '../testing/databases';
import { useTestServer } from '../testing/server';
import { befriend, connect } from '../testing/socket';
import { inTransaction } from './context';
import { sendMessage } from './send-message';

const server = useTestServer();

test.runIf(TEST_DATABASE_URL)('a read mark that waits behind a new message does not claim it', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const id = await befriend(hana, ken);
  const [hanas, kens] = [await connect(server.url, hana), await connect(server.url, ken)];
  await hanas.say(id, 'Seen');

  await inTransaction(server.context, async (context) => {
    const draft = { conversationId: id, clientId: 'late', body: 'Not seen' };
    await sendMessage(context, { id: hana.id, role: 'owner', homeCell: null }, draft);
    kens.send({ type: 'read', conversationId: id });
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitFor(async () => expect((await server.db.execute(waiting)).rows).toHaveLength(1), 30_000);
  });

  expect(await hanas.next('read')).toMatchObject({ upTo: 2 });
  expect(await ken.call(chatApi.read, { params: { id } })).toMatchObject({
    unread: 1,
    lastMessage: { seq: 3, readAt: null },
  });
});

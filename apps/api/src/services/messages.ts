import type { Message, Page, PageQuery } from '@buddy/core';
import { and, desc, eq, gt, inArray, isNull, lt, lte, sql } from 'drizzle-orm';
import { publish } from '../db/events';
import { conversations, messages, type MessageRow } from '../db/schema';
import { notFound } from '../lib/refusal';
import { changeUnread, sidesFor } from './chat-sides';
import { inTransaction, type Context, type Viewer } from './context';
import { openPager } from './paging';

export function toMessage(row: MessageRow): Message {
  const { id, conversationId, seq, senderId, body, clientId } = row;
  const times = { createdAt: row.createdAt.toISOString(), readAt: row.readAt?.toISOString() ?? null };
  return { id, conversationId, seq, senderId, body, clientId, ...times };
}

/** Marks the other member's messages as read, up to a `seq` or all of them. */
export function markRead(
  context: Context,
  viewer: Viewer,
  { conversationId, upTo: asked = Infinity }: { conversationId: string; upTo?: number },
): Promise<void> {
  const { otherOwner, isShown } = sidesFor(viewer);
  return inTransaction(context, async ({ db, clock }) => {
    const [chat] = await db
      .select({ lastSeq: conversations.lastSeq, writerId: otherOwner })
      .from(conversations)
      .where(and(eq(conversations.id, conversationId), isShown))
      .for('no key update');
    if (!chat) throw notFound('chat');

    const upTo = Math.min(asked, chat.lastSeq);
    const read = await db
      .update(messages)
      .set({ readAt: clock.now() })
      .where(
        and(
          eq(messages.conversationId, conversationId),
          isNull(messages.readAt),
          lte(messages.seq, upTo),
          sql`${messages.senderId} is distinct from ${viewer.id}`,
        ),
      )
      .returning({ seq: messages.seq });
    if (read.length === 0) return;

    await db
      .update(conversations)
      .set(changeUnread(viewer.id, -read.length))
      .where(eq(conversations.id, conversationId));
    const userIds = chat.writerId ? [viewer.id, chat.writerId] : [viewer.id];
    await publish(db, { type: 'read', conversationId, readerId: viewer.id, upTo, userIds });
  });
}

export async function listMessages(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  { after: known = 0, ...query }: PageQuery & { after?: number },
): Promise<Page<Message>> {
  const { db } = context;
  const { after, rowLimit, page } = openPager<[seq: number]>(
    context,
    viewer,
    `chat ${conversationId}`,
    query,
  );
  const isShown = and(eq(conversations.id, conversationId), sidesFor(viewer).isShown);
  if ((await db.$count(conversations, isShown)) === 0) throw notFound('chat');

  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        gt(messages.seq, known),
        after && lt(messages.seq, after[0]),
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(rowLimit);
  return page(rows, ({ seq }) => [seq], toMessage);
}

export async function messagesById({ db }: Context, ids: string[]): Promise<Map<string, Message>> {
  const rows = await db.select().from(messages).where(inArray(messages.id, ids));
  return new Map(rows.map((row) => [row.id, toMessage(row)]));
}

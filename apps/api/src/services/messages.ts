import type { Message, Page, PageQuery } from '@buddy/core';
import { and, desc, eq, gt, inArray, isNotNull, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { publish } from '../db/events';
import { conversations, messages, type MessageRow } from '../db/schema';
import { notFound, Refusal } from '../lib/refusal';
import { lockViewer } from './accounts';
import { sidesFor } from './chat-sides';
import { inTransaction, type Context, type Viewer } from './context';
import { openPager } from './paging';

const { userA, userB, unreadA, unreadB, lastSeq } = conversations;

export function toMessage(row: MessageRow): Message {
  return { ...row, createdAt: row.createdAt.toISOString(), readAt: row.readAt?.toISOString() ?? null };
}

function changeUnread(memberId: string | SQL, by: number): Record<'unreadA' | 'unreadB', SQL> {
  return {
    unreadA: sql`${unreadA} + case when ${userA} = ${memberId} then ${by} else 0 end`,
    unreadB: sql`${unreadB} + case when ${userB} = ${memberId} then ${by} else 0 end`,
  };
}

/** A `clientId` that the viewer has used before gives the message that it stored then. */
export function sendMessage(
  context: Context,
  viewer: Viewer,
  { conversationId, clientId, body }: Pick<Message, 'conversationId' | 'clientId' | 'body'>,
): Promise<Message> {
  const { otherOwner, isShown } = sidesFor(viewer);
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    await lockViewer(context, viewer);
    const [earlier] = await db
      .select()
      .from(messages)
      .where(and(eq(messages.senderId, viewer.id), eq(messages.clientId, clientId)));
    if (earlier) return toMessage(earlier);

    const createdAt = clock.now();
    const [chat] = await db
      .update(conversations)
      .set({ lastSeq: sql`${lastSeq} + 1`, lastMessageAt: createdAt, ...changeUnread(otherOwner, 1) })
      .where(and(eq(conversations.id, conversationId), isShown, isNotNull(otherOwner)))
      .returning({ seq: lastSeq, recipientId: sql<string>`${otherOwner}` });
    // One answer for every cause, so that nobody learns of a block.
    if (!chat) throw new Refusal('chat_closed', 'This chat is closed to new messages.');

    const values = { conversationId, seq: chat.seq, senderId: viewer.id, clientId, body, createdAt };
    const stored = onlyRow(await db.insert(messages).values(values).returning());
    await publish(db, { type: 'message', messageId: stored.id, userIds: [viewer.id, chat.recipientId] });
    return toMessage(stored);
  });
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
      .select({ lastSeq, writerId: otherOwner })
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

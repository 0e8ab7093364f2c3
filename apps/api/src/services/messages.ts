import type { Message, Page, PageQuery } from '@buddy/core';
import { and, desc, eq, gt, inArray, lt } from 'drizzle-orm';
import { conversations, messages, type MessageRow } from '../db/schema';
import { notFound } from '../lib/refusal';
import { sidesFor } from './chat-sides';
import type { Context, Viewer } from './context';
import { openPager } from './paging';

export function toMessage(row: MessageRow): Message {
  const { id, conversationId, seq, senderId, body, clientId } = row;
  const times = { createdAt: row.createdAt.toISOString(), readAt: row.readAt?.toISOString() ?? null };
  return { id, conversationId, seq, senderId, body, clientId, ...times };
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

import type { Message } from '@buddy/core';
import {
  and,
  eq,
  exists,
  getTableColumns,
  isNotNull,
  notExists,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { preparedOnce, violates, type Db } from '../db/database';
import { notification } from '../db/events';
import { conversations, messages, users, type MessageRow } from '../db/schema';
import { Refusal } from '../lib/refusal';
import { requireActive } from './accounts';
import { changeUnread, sidesFor } from './chat-sides';
import type { Context, Viewer } from './context';
import { toMessage } from './messages';

type Draft = Pick<Message, 'conversationId' | 'clientId' | 'body'>;

interface Store {
  execute(values: Draft & { senderId: string; now: string }): Promise<MessageRow[]>;
}

function isRepeatOf(senderId: string | SQLWrapper, clientId: string | SQLWrapper): SQL | undefined {
  return and(eq(messages.senderId, senderId), eq(messages.clientId, clientId));
}

/** The busiest write, so one prepared statement checks, numbers, stores and announces. It gives no row to refuse. */
function prepareStore(db: Db): Store {
  const senderId = sql`${sql.placeholder('senderId')}::uuid`;
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const clientId = sql.placeholder('clientId');
  const { otherOwner, isShown } = sidesFor({ id: senderId });
  const { id, userA, userB, lastSeq } = conversations;

  // Locked before the chat, which is the order in which deleting the account takes them.
  const activeSender = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, senderId), eq(users.status, 'active')))
    .for('key share');
  const earlier = db.select({ id: messages.id }).from(messages).where(isRepeatOf(senderId, clientId));
  const isOpen = and(eq(id, sql.placeholder('conversationId')), isShown, isNotNull(otherOwner));
  const chat = db.$with('chat').as(
    db
      .update(conversations)
      .set({ lastSeq: sql`${lastSeq} + 1`, lastMessageAt: now, ...changeUnread(otherOwner, 1) })
      .where(and(exists(activeSender), notExists(earlier), isOpen))
      .returning({ id, userA, userB, lastSeq }),
  );
  const event = sql`json_build_object('type', 'message', 'messageId', ${messages.id},
    'userIds', (select json_build_array(${chat.userA}, ${chat.userB}) from ${chat}))`;

  return db
    .with(chat)
    .insert(messages)
    .select(
      sql`select gen_random_uuid(), ${chat.id}, ${chat.lastSeq}, ${senderId}, ${clientId},
        ${sql.placeholder('body')}, ${now}, null from ${chat}`,
    )
    .returning({ ...getTableColumns(messages), announced: notification(event) })
    .prepare('store_message');
}

const store = preparedOnce(prepareStore);

/** A `clientId` that the viewer has used before gives the message that it stored then. */
export async function sendMessage({ db, clock }: Context, viewer: Viewer, draft: Draft): Promise<Message> {
  try {
    const [stored] = await store(db).execute({
      ...draft,
      senderId: viewer.id,
      now: clock.now().toISOString(),
    });
    if (stored) return toMessage(stored);
  } catch (error) {
    if (!violates(error, 'messages_client_id') && !violates(error, 'messages_from_members')) throw error;
  }

  const [sender] = await db.select({ status: users.status }).from(users).where(eq(users.id, viewer.id));
  requireActive(sender);
  const [earlier] = await db.select().from(messages).where(isRepeatOf(viewer.id, draft.clientId));
  if (earlier) return toMessage(earlier);
  // One answer for every cause, so that nobody learns of a block.
  throw new Refusal('chat_closed', 'This chat is closed to new messages.');
}

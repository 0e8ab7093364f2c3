import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { dogs } from './dogs';
import { friendRequests } from './requests';
import { users } from './users';

/** `userA` has the lower id. A member becomes null when their account is deleted. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid()
      .unique('conversations_one_per_request')
      .references(() => friendRequests.id, { onDelete: 'set null' }),
    userA: uuid().references(() => users.id, { onDelete: 'set null' }),
    userB: uuid().references(() => users.id, { onDelete: 'set null' }),
    dogA: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    dogB: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    /** Raising it locks the row, which puts messages in commit order. */
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    /** Kept in step under the same lock, so that no list or badge has to count messages. */
    unreadA: integer().notNull().default(0),
    unreadB: integer().notNull().default(0),
  },
  (chat) => [
    check('conversations_members_in_order', sql`${chat.userA} < ${chat.userB}`),
    unique('conversations_one_per_pair').on(chat.userA, chat.userB),
    index('conversations_of_a').on(chat.userA, chat.lastMessageAt, chat.id),
    index('conversations_of_b').on(chat.userB, chat.lastMessageAt, chat.id),
    index('conversations_by_dog_a').on(chat.dogA),
    index('conversations_by_dog_b').on(chat.dogB),
  ],
);

/** The trigger `messages_from_members` refuses a sender who is not a member, and any message across a block. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (message) => [
    unique('messages_in_order').on(message.conversationId, message.seq),
    unique('messages_client_id').on(message.senderId, message.clientId),
    index('messages_unread')
      .on(message.conversationId, message.seq)
      .where(sql`${message.readAt} is null`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;

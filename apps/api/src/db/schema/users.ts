import { bigint, boolean, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const userStatus = pgEnum('user_status', ['active', 'suspended']);

/** Deleting an account deletes its row. The role is not stored: MODERATOR_EMAILS decides it at each call. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    nickname: text(),
    status: userStatus().notNull().default('active'),
    homeCell: bigint({ mode: 'number' }),
    onboarded: boolean().notNull().default(false),
    notifyRequests: boolean().notNull().default(true),
    notifyChat: boolean().notNull().default(true),
    notifyNotices: boolean().notNull().default(true),
    noticesSeenAt: instant(),
    pledgeAcceptedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (user) => [unique('users_as_dogs_copy_them').on(user.id, user.homeCell, user.status)],
);

export type UserRow = typeof users.$inferSelect;

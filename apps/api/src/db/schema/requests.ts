import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { dogs } from './dogs';
import { users } from './users';

export const requestStatus = pgEnum('request_status', ['pending', 'accepted', 'declined', 'withdrawn']);

/** A request outlives its dogs, so deleting one does not clear the wait after a decline. */
export const friendRequests = pgTable(
  'friend_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    toUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    fromDogId: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    toDogId: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    clientId: text(),
    message: text().notNull(),
    status: requestStatus().notNull().default('pending'),
    createdAt: instant().notNull(),
    respondedAt: instant(),
    /** Until then, the trigger `requests_wait_their_turn` refuses the sender another request to this owner. */
    askAgainAt: instant(),
  },
  (request) => [
    check('requests_between_two', sql`${request.fromUserId} <> ${request.toUserId}`),
    unique('requests_client_id').on(request.fromUserId, request.clientId),
    uniqueIndex('requests_one_pending_per_pair')
      .on(
        sql`least(${request.fromUserId}, ${request.toUserId})`,
        sql`greatest(${request.fromUserId}, ${request.toUserId})`,
      )
      .where(sql`${request.status} = 'pending'`),
    index('requests_by_pair').on(request.fromUserId, request.toUserId),
    index('requests_outgoing').on(request.fromUserId, request.createdAt, request.id),
    index('requests_incoming').on(request.toUserId),
    index('requests_to_answer')
      .on(request.toUserId, request.createdAt, request.id)
      .where(sql`${request.status} = 'pending'`),
    index('requests_by_from_dog').on(request.fromDogId),
    index('requests_by_to_dog').on(request.toDogId),
  ],
);

export type RequestRow = typeof friendRequests.$inferSelect;

import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (block) => [
    primaryKey({ columns: [block.blockerId, block.blockedId] }),
    check('blocks_between_two', sql`${block.blockerId} <> ${block.blockedId}`),
    index('blocks_against').on(block.blockedId, block.blockerId),
    index('blocks_by_time').on(block.blockerId, block.createdAt, block.blockedId),
  ],
);

/** Blocks against a deleted account, under a keyed hash of its email. Signing up again brings them back. */
export const keptBlocks = pgTable(
  'kept_blocks',
  {
    emailHash: text().notNull(),
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (block) => [
    primaryKey({ columns: [block.emailHash, block.blockerId] }),
    index('kept_blocks_by_blocker').on(block.blockerId),
  ],
);

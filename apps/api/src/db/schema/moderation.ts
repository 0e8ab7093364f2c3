import { MODERATION_ACTIONS } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { dogs } from './dogs';
import { reports } from './reports';
import { users } from './users';

export const moderationVerb = pgEnum('moderation_verb', MODERATION_ACTIONS);

/** Who decided what, and when. A row is about a report, or about the proof of `dogId`. */
export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: moderationVerb().notNull(),
    note: text().notNull().default(''),
    reportId: uuid().references(() => reports.id, { onDelete: 'cascade' }),
    dogId: uuid().references(() => dogs.id, { onDelete: 'cascade' }),
    /** The proof that was looked at. */
    objectKey: text(),
    /** The dogs that this action hid, so that undoing it shows no others. */
    hiddenDogIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    createdAt: instant().notNull(),
  },
  (action) => [
    index('moderation_actions_by_report').on(action.reportId, action.createdAt),
    index('moderation_actions_by_dog').on(action.dogId),
    index('moderation_actions_by_moderator').on(action.moderatorId),
    index('moderation_actions_on_proofs')
      .on(action.createdAt, action.id)
      .where(sql`${action.dogId} is not null`),
  ],
);

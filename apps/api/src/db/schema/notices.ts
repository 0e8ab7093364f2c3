import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { dogs } from './dogs';
import { users } from './users';

export const noticeStatus = pgEnum('notice_status', ['upcoming', 'cancelled']);

/** Bands of latitude are 7 km tall, so a home's range touches at most two. Changing this needs a migration. */
export const BANDS_PER_DEGREE = 16;

export function bandOf(lat: SQLWrapper): SQL {
  return sql`floor(${lat} * ${sql.raw(String(BANDS_PER_DEGREE))})`;
}

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    dogId: uuid()
      .notNull()
      .references(() => dogs.id, { onDelete: 'cascade' }),
    clientId: text(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    approximate: boolean().notNull().default(false),
    placeName: text().notNull(),
    note: text().notNull().default(''),
    status: noticeStatus().notNull().default('upcoming'),
    cancelledAt: instant(),
    createdAt: instant().notNull(),
  },
  (notice) => [
    check('notices_end_after_start', sql`${notice.endsAt} > ${notice.startsAt}`),
    unique('notices_client_id').on(notice.ownerId, notice.clientId),
    index('notices_by_owner').on(notice.ownerId, notice.startsAt, notice.id),
    index('notices_by_dog').on(notice.dogId, notice.endsAt),
    index('notices_by_end').on(notice.endsAt),
    // In each band by time, so that a list skips the walks that have ended and stops when its page is full.
    index('notices_by_place')
      .on(bandOf(notice.lat), notice.startsAt, notice.id, notice.lng, notice.lat)
      .where(sql`${notice.status} = 'upcoming'`),
  ],
);

export type NoticeRow = typeof notices.$inferSelect;

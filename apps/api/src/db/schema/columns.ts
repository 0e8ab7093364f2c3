import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Whole milliseconds, so that a time survives the trip through JavaScript and back, as in a cursor. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

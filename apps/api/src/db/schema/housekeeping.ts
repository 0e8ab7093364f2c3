import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** The recent uses of a rate limit, under a keyed hash of whoever made them. */
export const allowances = pgTable('allowances', {
  key: text().primaryKey(),
  uses: instant().array().notNull(),
  expiresAt: instant().notNull(),
});

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  startedAt: instant().notNull(),
});

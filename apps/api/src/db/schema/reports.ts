import { REPORT_REASONS, type Evidence } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { dogs } from './dogs';
import { users } from './users';

export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', ['open', 'actioned', 'dismissed']);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    targetUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    targetDogId: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    reason: reportReason().notNull(),
    detail: text().notNull(),
    /** Erased once the report is handled and the reporter has deleted their account. */
    evidence: jsonb().$type<Evidence>(),
    status: reportStatus().notNull().default('open'),
    createdAt: instant().notNull(),
    handledAt: instant(),
  },
  (report) => [
    index('reports_queue')
      .on(sql`(${report.reason} <> 'commercial')`, report.createdAt, report.id)
      .where(sql`${report.status} = 'open'`),
    index('reports_handled')
      .on(report.handledAt, report.id)
      .where(sql`${report.status} <> 'open'`),
    index('reports_by_reporter').on(report.reporterId, report.targetUserId),
    index('reports_by_target').on(report.targetUserId),
    index('reports_by_dog').on(report.targetDogId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;

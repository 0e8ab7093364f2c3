import { REPORT_LIMITS, type Report, type ReportInput } from '@buddy/core';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { reports, type ReportRow } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import { Refusal } from '../lib/refusal';
import { spend, type Allowance } from './allowances';
import { placeBlock } from './blocks';
import { inTransaction, type Context, type Viewer } from './context';
import { copyEvidence } from './evidence';

const REPORTS: Allowance = {
  name: 'reports',
  max: REPORT_LIMITS.perDay,
  windowMs: DAY_MS,
  code: 'too_often',
  message: `An account can send ${REPORT_LIMITS.perDay} reports in 24 hours. You can still block this owner.`,
};

export function toReport(report: ReportRow): Report {
  const { id, reporterId, targetUserId, targetDogId, reason, detail, status, createdAt } = report;
  return {
    id,
    reporterId,
    targetUserId,
    targetDogId,
    reason,
    detail,
    status,
    createdAt: createdAt.toISOString(),
  };
}

/** Also blocks. Repeating a report that is still open gives that one back, so a lost reply doubles nothing. */
export async function sendReport(context: Context, viewer: Viewer, input: ReportInput): Promise<Report> {
  const { targetUserId, reason, detail } = input;
  if (targetUserId === viewer.id)
    throw new Refusal('invalid_input', 'targetUserId: you cannot report yourself.');

  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const target = await placeBlock(context, viewer, targetUserId);
    const evidence = await copyEvidence(context, viewer, target, input);
    const [earlier] = await db
      .select()
      .from(reports)
      .where(
        and(
          eq(reports.reporterId, viewer.id),
          eq(reports.targetUserId, targetUserId),
          eq(reports.status, 'open'),
          eq(reports.reason, reason),
          eq(reports.detail, detail),
          eq(reports.evidence, evidence),
        ),
      );
    if (earlier) return toReport(earlier);

    await spend(context, REPORTS, viewer.id);
    const targetDogId = evidence.aboutOneDog ? input.targetDogId : null;
    const added = await db
      .insert(reports)
      .values({
        reporterId: viewer.id,
        targetUserId,
        targetDogId,
        reason,
        detail,
        evidence,
        createdAt: clock.now(),
      })
      .returning();
    return toReport(onlyRow(added));
  });
}

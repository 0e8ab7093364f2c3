import { and, inArray, isNull, ne } from 'drizzle-orm';
import { reports } from '../db/schema';
import type { Context } from './context';

/**
 * What a report holds of a deleted account is kept only while the report is open. Call this for a report that
 * has just been handled, or that has just lost one of its two sides.
 */
export async function eraseSettledReports({ db }: Context, reportIds: string[]): Promise<void> {
  const settled = and(inArray(reports.id, reportIds), ne(reports.status, 'open'));
  await db.delete(reports).where(and(settled, isNull(reports.targetUserId)));
  // The verdict stays, so that a hiding or a suspension can still be undone.
  await db
    .update(reports)
    .set({ detail: '', evidence: null })
    .where(and(settled, isNull(reports.reporterId)));
}

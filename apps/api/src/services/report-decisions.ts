import type { ReportDecision } from '@buddy/core';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { publish } from '../db/events';
import { dogs, moderationActions, reports, users, type ReportRow } from '../db/schema';
import { notFound, Refusal } from '../lib/refusal';
import { lockOwners } from './accounts';
import { inTransaction, type Context, type Viewer } from './context';
import { recordAction } from './moderation-history';
import { announceOwnerChange } from './owner-change';
import { eraseSettledReports } from './report-erasure';
import { concerns, isAboutAnother } from './report-queue';

/** Locks the reported owner first, so that decisions on different reports about them also take turns. */
async function lockReport(context: Context, moderator: Viewer, id: string): Promise<ReportRow> {
  const which = and(eq(reports.id, id), isAboutAnother(moderator));
  const [seen] = await context.db.select({ targetUserId: reports.targetUserId }).from(reports).where(which);
  if (seen?.targetUserId) await lockOwners(context, [seen.targetUserId]);
  // Read again, since a handled report goes with the account that it is about.
  const [report] = await context.db.select().from(reports).where(which).for('no key update');
  if (!report) throw notFound('report');
  return report;
}

/** Makes an owner's status and hidden dogs follow from the decisions that stand, so undoing one keeps the others. */
async function enforceDecisions(context: Context, ownerId: string, dogIds: string[]): Promise<void> {
  const { db } = context;
  const standing = await db
    .select({
      action: moderationActions.action,
      note: moderationActions.note,
      dogIds: moderationActions.hiddenDogIds,
    })
    .from(reports)
    .innerJoin(moderationActions, eq(moderationActions.reportId, reports.id))
    .where(and(eq(reports.targetUserId, ownerId), eq(reports.status, 'actioned')))
    .orderBy(moderationActions.createdAt);

  const suspended = standing.some(({ action }) => action === 'suspend');
  await db
    .update(users)
    .set({ status: suspended ? 'suspended' : 'active' })
    .where(eq(users.id, ownerId));
  if (suspended) await publish(db, { type: 'account-closed', userId: ownerId });

  for (const dogId of dogIds) {
    const hiding = standing.findLast((decision) => decision.dogIds.includes(dogId));
    await db
      .update(dogs)
      .set({ hidden: Boolean(hiding), hiddenNote: hiding?.note ?? '' })
      .where(eq(dogs.id, dogId));
  }
  await announceOwnerChange(context, ownerId);
}

async function dogsToHide({ db }: Context, report: ReportRow, ownerId: string): Promise<string[]> {
  const pack = await db.select().from(dogs).where(eq(dogs.ownerId, ownerId));
  const ids = pack.filter((dog) => concerns(report, dog)).map(({ id }) => id);
  if (ids.length === 0)
    throw new Refusal('not_found', 'The reported dog has been deleted, so there is nothing to hide.');
  return ids;
}

export function decideReport(
  context: Context,
  moderator: Viewer,
  id: string,
  { action, note }: ReportDecision,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const report = await lockReport(context, moderator, id);
    if (report.status !== 'open')
      throw new Refusal('already_handled', 'This report has already been handled.');
    const ownerId = action === 'dismiss' ? undefined : report.targetUserId;
    if (ownerId === null)
      throw new Refusal('not_found', 'This account has been deleted. Dismiss the report instead.');

    const hiddenDogIds = ownerId && action === 'hide' ? await dogsToHide(context, report, ownerId) : [];
    await recordAction(context, moderator, { reportId: id, action, note, hiddenDogIds });
    await context.db
      .update(reports)
      .set({ status: ownerId ? 'actioned' : 'dismissed', handledAt: context.clock.now() })
      .where(eq(reports.id, id));
    if (ownerId) await enforceDecisions(context, ownerId, hiddenDogIds);
    await eraseSettledReports(context, [id]);
  });
}

/** The report then counts as dismissed, and its history keeps both steps. */
export function undoDecision(context: Context, moderator: Viewer, id: string): Promise<void> {
  return inTransaction(context, async (context) => {
    const { db } = context;
    const { status, targetUserId } = await lockReport(context, moderator, id);
    if (status !== 'actioned' || !targetUserId) {
      throw new Refusal('already_handled', 'This report has no hiding or suspension to undo.');
    }
    const { hiddenDogIds } = onlyRow(
      await db.select().from(moderationActions).where(eq(moderationActions.reportId, id)),
    );
    await recordAction(context, moderator, { reportId: id, action: 'undo' });
    await db.update(reports).set({ status: 'dismissed' }).where(eq(reports.id, id));
    await enforceDecisions(context, targetUserId, hiddenDogIds);
  });
}

import type { Page, QueuedReport, QueueQuery } from '@buddy/core';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { dogs, moderationActions, reports, users, type DogRow, type ReportRow } from '../db/schema';
import type { Context, Viewer } from './context';
import { photosOfDogs } from './dog-photos';
import { toDogFacts } from './dog-views';
import { toRecordedAction } from './moderation-history';
import { openPager } from './paging';
import { toReport } from './reports';

type Position = (string | boolean)[];

interface Order {
  name: string;
  holds: SQL;
  columns: SQL[];
  follows: (after: Position) => SQL;
  positionOf: (report: ReportRow) => Position;
}

const canWait = sql`(${reports.reason} <> 'commercial')`;

const OPEN: Order = {
  name: 'open reports',
  holds: sql`${reports.status} = 'open'`,
  columns: [canWait, sql`${reports.createdAt}`, sql`${reports.id}`],
  follows: (after) => sql`(${canWait}, ${reports.createdAt}, ${reports.id}) > ${after}`,
  positionOf: ({ reason, createdAt, id }) => [reason !== 'commercial', createdAt.toISOString(), id],
};

const HANDLED: Order = {
  name: 'handled reports',
  holds: sql`${reports.status} <> 'open'`,
  columns: [desc(reports.handledAt), desc(reports.id)],
  follows: (after) => sql`(${reports.handledAt}, ${reports.id}) < ${after}`,
  positionOf: ({ handledAt, id }) => [handledAt?.toISOString() ?? '', id],
};

const reporter = alias(users, 'reporter');
const target = alias(users, 'target');
const sibling = alias(reports, 'sibling');

/** Nobody is told that they were reported, and nobody judges their own case. */
export function isAboutAnother(moderator: Viewer): SQL {
  return sql`${reports.targetUserId} is distinct from ${moderator.id}`;
}

/** The dog that a report names, or all of the owner's when it names none. */
export function concerns({ targetUserId, targetDogId, evidence }: ReportRow, dog: DogRow): boolean {
  const named = targetDogId !== null || evidence?.aboutOneDog;
  return dog.ownerId === targetUserId && (!named || dog.id === targetDogId);
}

export async function listReports(
  context: Context,
  viewer: Viewer,
  query: QueueQuery,
): Promise<Page<QueuedReport>> {
  const { db } = context;
  const order = query.handled ? HANDLED : OPEN;
  const { after, rowLimit, page } = openPager<Position>(context, viewer, order.name, query);
  const rows = await db
    .select({
      report: reports,
      reporter: { id: reporter.id, nickname: reporter.nickname },
      target: { id: target.id, nickname: target.nickname, status: target.status },
      timesReported: sql<number>`(select count(*)::int from ${reports} ${sibling} where ${sibling.targetUserId} = ${target.id})`,
    })
    .from(reports)
    .leftJoin(reporter, eq(reporter.id, reports.reporterId))
    .leftJoin(target, eq(target.id, reports.targetUserId))
    .where(and(order.holds, isAboutAnother(viewer), after && order.follows(after)))
    .orderBy(...order.columns)
    .limit(rowLimit);

  const ownerIds = rows.flatMap(({ report }) => report.targetUserId ?? []);
  const reportIds = rows.map(({ report }) => report.id);
  const packs = await db
    .select()
    .from(dogs)
    .where(inArray(dogs.ownerId, ownerIds))
    .orderBy(dogs.createdAt, dogs.id);
  const photos = await photosOfDogs(
    context,
    packs.map(({ id }) => id),
  );
  const actions = await db
    .select({ action: moderationActions, email: users.email })
    .from(moderationActions)
    .leftJoin(users, eq(users.id, moderationActions.moderatorId))
    .where(inArray(moderationActions.reportId, reportIds))
    .orderBy(moderationActions.createdAt, moderationActions.action);

  return page(
    rows,
    ({ report }) => order.positionOf(report),
    ({ report, reporter, target, timesReported }) => ({
      ...toReport(report),
      reporter: reporter && { id: reporter.id, nickname: reporter.nickname ?? '' },
      target: target && {
        id: target.id,
        nickname: target.nickname ?? '',
        suspended: target.status === 'suspended',
        timesReported,
      },
      evidence: report.evidence,
      dogs: packs
        .filter((dog) => concerns(report, dog))
        .map((dog) => ({ ...toDogFacts(dog, photos), hidden: dog.hidden })),
      history: actions
        .filter(({ action }) => action.reportId === report.id)
        .map(({ action, email }) => toRecordedAction(action, email)),
    }),
  );
}

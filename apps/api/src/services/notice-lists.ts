import { NOTICE_LIMITS, type Notice, type Page, type PageQuery } from '@buddy/core';
import { and, asc, desc, eq, gt, not, or, sql, type SQL } from 'drizzle-orm';
import { bandOf, dogs, notices, users } from '../db/schema';
import { MINUTE_MS } from '../lib/clock';
import { notFound } from '../lib/refusal';
import type { Context, Viewer } from './context';
import { DOG_REF } from './dog-ref';
import { openPager } from './paging';
import { bandsInRange } from './range';
import { dogIsShown, noticeReaches } from './visibility';

/** A notice is upcoming until it ends or is cancelled, and past from then on. */
export function isUpcoming(now: Date): SQL {
  return sql`(${notices.status} = 'upcoming' and ${notices.endsAt} > ${now.toISOString()})`;
}

export function isPostedBy(viewer: Viewer): SQL {
  return eq(notices.ownerId, viewer.id);
}

/** No walk that began earlier can still be on. It lets an index on the start skip the ones that have ended. */
function startsLately(now: Date): SQL {
  return gt(notices.startsAt, new Date(now.getTime() - NOTICE_LIMITS.maxMinutes * MINUTE_MS));
}

/** Someone else's upcoming notice near the viewer's home, whose dog they may see. */
function isAnnouncedTo(viewer: Viewer, now: Date): SQL {
  return sql`(${not(isPostedBy(viewer))} and ${noticeReaches(viewer, now)} and exists (
    select from ${dogs} where ${dogs.id} = ${notices.dogId} and ${dogIsShown(viewer.id)}
  ))`;
}

/** The same, in parts that the index on places gives soonest first. */
export function announcedByBand(viewer: Viewer, now: Date): SQL[] {
  return bandsInRange(viewer.homeCell).map(
    (band) =>
      sql`(${bandOf(notices.lat)} = ${band} and ${startsLately(now)} and ${isAnnouncedTo(viewer, now)})`,
  );
}

async function findNotices(
  { db }: Context,
  parts: (SQL | undefined)[],
  limit: number,
  direction = asc,
): Promise<Notice[]> {
  // Each part is cut to a page first, so that a list costs the same however many notices there are.
  const walk = parts
    .map((part) =>
      db
        .select()
        .from(notices)
        .where(part)
        .orderBy(direction(notices.startsAt), direction(notices.id))
        .limit(limit)
        .$dynamic(),
    )
    .reduce((all, part) => all.unionAll(part))
    .as('walk');
  const { id, ownerId, dogId, startsAt, endsAt, lat, lng, approximate, placeName, note, status, createdAt } =
    walk;
  const rows = await db
    .select({
      notice: { id, ownerId, dogId, approximate, placeName, note, status },
      times: { startsAt, endsAt, createdAt },
      point: { lat, lng },
      dog: { ...DOG_REF, hasCautions: sql<boolean>`${dogs.cautions} <> ''` },
      nickname: users.nickname,
    })
    .from(walk)
    .innerJoin(dogs, eq(dogs.id, dogId))
    .innerJoin(users, eq(users.id, ownerId))
    .orderBy(direction(startsAt), direction(id))
    .limit(limit);
  return rows.map(({ notice, times, point, dog, nickname }) => ({
    ...notice,
    owner: { id: notice.ownerId, nickname: nickname ?? '' },
    dog,
    point,
    startsAt: times.startsAt.toISOString(),
    durationMin: (times.endsAt.getTime() - times.startsAt.getTime()) / MINUTE_MS,
    createdAt: times.createdAt.toISOString(),
  }));
}

/** Upcoming runs soonest first. Past runs latest first, and is only one's own: it shows a routine. */
export async function listNotices(
  context: Context,
  viewer: Viewer,
  { section, ...query }: PageQuery & { section: 'upcoming' | 'past' },
): Promise<Page<Notice>> {
  const now = context.clock.now();
  const list = `${section} notices`;
  const { after, rowLimit, page } = openPager<[startsAt: string, id: string]>(context, viewer, list, query);
  const position = sql`(${notices.startsAt}, ${notices.id})`;

  const upcoming = [
    and(isPostedBy(viewer), isUpcoming(now), startsLately(now)),
    ...announcedByBand(viewer, now),
  ].map((part) => and(part, after && sql`${position} > ${after}`));
  const past = and(isPostedBy(viewer), not(isUpcoming(now)), after && sql`${position} < ${after}`);
  const found = await (section === 'past'
    ? findNotices(context, [past], rowLimit, desc)
    : findNotices(context, upcoming, rowLimit));
  return page(
    found,
    ({ startsAt, id }) => [startsAt, id],
    (notice) => notice,
  );
}

export async function readNotice(context: Context, viewer: Viewer, id: string): Promise<Notice> {
  const visible = or(isPostedBy(viewer), isAnnouncedTo(viewer, context.clock.now()));
  const [notice] = await findNotices(context, [and(eq(notices.id, id), visible)], 1);
  if (!notice) throw notFound('notice');
  return notice;
}

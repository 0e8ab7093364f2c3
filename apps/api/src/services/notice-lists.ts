import type { Notice, Page, PageQuery } from '@buddy/core';
import { and, asc, desc, eq, not, or, sql, type SQL } from 'drizzle-orm';
import { dogs, notices, users } from '../db/schema';
import { MINUTE_MS } from '../lib/clock';
import { notFound } from '../lib/refusal';
import type { Context, Viewer } from './context';
import { DOG_REF } from './dog-ref';
import { openPager } from './paging';
import { dogIsShown, noticeReaches } from './visibility';

/** A notice is upcoming until it ends or is cancelled, and past from then on. */
export function isUpcoming(now: Date): SQL {
  return sql`(${notices.status} = 'upcoming' and ${notices.endsAt} > ${now.toISOString()})`;
}

export function isPostedBy(viewer: Viewer): SQL {
  return eq(notices.ownerId, viewer.id);
}

/** An upcoming notice near the viewer's home, whose dog they may see. The query must join `dogs`. */
export function isAnnouncedTo(viewer: Viewer, now: Date): SQL {
  return sql`(${noticeReaches(viewer, now)} and ${dogIsShown(viewer.id)})`;
}

async function findNotices(
  { db }: Context,
  where: SQL | undefined,
  limit: number,
  direction = asc,
): Promise<Notice[]> {
  const rows = await db
    .select({
      notice: notices,
      dog: { ...DOG_REF, hasCautions: sql<boolean>`${dogs.cautions} <> ''` },
      nickname: users.nickname,
    })
    .from(notices)
    .innerJoin(dogs, eq(dogs.id, notices.dogId))
    .innerJoin(users, eq(users.id, notices.ownerId))
    .where(where)
    .orderBy(direction(notices.startsAt), direction(notices.id))
    .limit(limit);
  return rows.map(({ notice, dog, nickname }) => ({
    id: notice.id,
    ownerId: notice.ownerId,
    owner: { id: notice.ownerId, nickname: nickname ?? '' },
    dogId: dog.id,
    dog,
    startsAt: notice.startsAt.toISOString(),
    durationMin: (notice.endsAt.getTime() - notice.startsAt.getTime()) / MINUTE_MS,
    point: { lat: notice.lat, lng: notice.lng },
    approximate: notice.approximate,
    placeName: notice.placeName,
    note: notice.note,
    status: notice.status,
    createdAt: notice.createdAt.toISOString(),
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

  const upcoming = and(
    or(and(isPostedBy(viewer), isUpcoming(now)), isAnnouncedTo(viewer, now)),
    after && sql`${position} > ${after}`,
  );
  const past = and(isPostedBy(viewer), not(isUpcoming(now)), after && sql`${position} < ${after}`);
  const found = await (section === 'past'
    ? findNotices(context, past, rowLimit, desc)
    : findNotices(context, upcoming, rowLimit));
  return page(
    found,
    ({ startsAt, id }) => [startsAt, id],
    (notice) => notice,
  );
}

export async function readNotice(context: Context, viewer: Viewer, id: string): Promise<Notice> {
  const visible = or(isPostedBy(viewer), isAnnouncedTo(viewer, context.clock.now()));
  const [notice] = await findNotices(context, and(eq(notices.id, id), visible), 1);
  if (!notice) throw notFound('notice');
  return notice;
}

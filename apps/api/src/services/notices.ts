import { NOTICE_LIMITS, startProblem, walkEnd, type Notice, type NoticeInput, type Point } from '@buddy/core';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { publish } from '../db/events';
import { dogs, notices, type NoticeRow } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import { notFound, Refusal } from '../lib/refusal';
import { lockViewer } from './accounts';
import { spend, type Allowance } from './allowances';
import { inTransaction, type Context, type Viewer } from './context';
import { isPostedBy, isUpcoming, readNotice } from './notice-lists';

// Each save alerts the neighbours, and posting then cancelling would otherwise have no end.
const NOTICE_SAVES: Allowance = {
  name: 'notice saves',
  max: NOTICE_LIMITS.savesPerDay,
  windowMs: DAY_MS,
  code: 'too_often',
  message: 'You have posted or changed a lot of notices today. Please try again tomorrow.',
};

const START_MESSAGES = {
  passed: 'The start time has passed. Choose a later one.',
  tooFar: `A walk can start at most ${NOTICE_LIMITS.daysAhead} days from now.`,
};

type WalkColumns = Omit<NoticeRow, 'id' | 'ownerId' | 'clientId' | 'status' | 'cancelledAt' | 'createdAt'>;

function toColumns({ point, durationMin, ...walk }: NoticeInput): WalkColumns {
  return {
    ...walk,
    ...point,
    startsAt: new Date(walk.startsAt),
    endsAt: walkEnd({ startsAt: walk.startsAt, durationMin }),
  };
}

/** The viewer must be locked, so that what is counted here still holds at the commit. */
async function admit(context: Context, viewer: Viewer, walk: NoticeInput, replacing?: string): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const [dog] = await db
    .select({ name: dogs.name, hidden: dogs.hidden })
    .from(dogs)
    .where(and(eq(dogs.id, walk.dogId), eq(dogs.ownerId, viewer.id)));
  if (!dog) throw notFound('dog');
  if (dog.hidden) throw new Refusal('dog_hidden', `${dog.name} is hidden, so neighbours would not see this.`);

  const problem = startProblem(walk.startsAt, now.getTime());
  if (problem) throw new Refusal('notice_start', START_MESSAGES[problem]);

  const upcoming = await db
    .select()
    .from(notices)
    .where(and(isPostedBy(viewer), isUpcoming(now)));
  const others = upcoming.filter(({ id }) => id !== replacing);
  if (others.length >= NOTICE_LIMITS.upcoming) {
    const message = `You can have up to ${NOTICE_LIMITS.upcoming} upcoming notices. Cancel one, or wait until one ends.`;
    throw new Refusal('notice_limit', message);
  }
  const { startsAt, endsAt } = toColumns(walk);
  if (
    others.some((other) => other.dogId === walk.dogId && other.startsAt < endsAt && startsAt < other.endsAt)
  ) {
    throw new Refusal('notice_overlap', `${dog.name} already has a walk at that time.`);
  }
  await spend(context, NOTICE_SAVES, viewer.id);
}

async function announce({ db }: Context, viewer: Viewer, ...places: Point[]): Promise<void> {
  for (const { lat, lng } of places) await publish(db, { type: 'notices-near', point: { lat, lng } });
  // The place may be far from the owner's own home, and their other devices list it all the same.
  await publish(db, { type: 'changed', topic: 'notices', userIds: [viewer.id] });
}

async function lockOwnNotice(context: Context, viewer: Viewer, id: string): Promise<NoticeRow> {
  await lockViewer(context, viewer);
  const [notice] = await context.db
    .select()
    .from(notices)
    .where(and(eq(notices.id, id), isPostedBy(viewer)));
  if (!notice) throw notFound('notice');
  return notice;
}

export function postNotice(
  context: Context,
  viewer: Viewer,
  { clientId, ...walk }: NoticeInput & { clientId?: string },
): Promise<Notice> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    await lockViewer(context, viewer);
    if (clientId) {
      const [earlier] = await db
        .select({ id: notices.id })
        .from(notices)
        .where(and(isPostedBy(viewer), eq(notices.clientId, clientId)));
      if (earlier) return readNotice(context, viewer, earlier.id);
    }

    await admit(context, viewer, walk);
    const posted = await db
      .insert(notices)
      .values({ ...toColumns(walk), ownerId: viewer.id, clientId, createdAt: clock.now() })
      .returning({ id: notices.id });
    await announce(context, viewer, walk.point);
    return readNotice(context, viewer, onlyRow(posted).id);
  });
}

export function editNotice(context: Context, viewer: Viewer, id: string, walk: NoticeInput): Promise<Notice> {
  return inTransaction(context, async (context) => {
    const before = await lockOwnNotice(context, viewer, id);
    if (before.status === 'cancelled' || before.startsAt <= context.clock.now()) {
      throw new Refusal('notice_closed', 'A walk that has started or was cancelled cannot be changed.');
    }
    await admit(context, viewer, walk, id);
    await context.db.update(notices).set(toColumns(walk)).where(eq(notices.id, id));
    await announce(context, viewer, before, walk.point);
    return readNotice(context, viewer, id);
  });
}

/** Also ends a walk that is under way. Cancelling again changes nothing. */
export function cancelNotice(context: Context, viewer: Viewer, id: string): Promise<void> {
  return inTransaction(context, async (context) => {
    const notice = await lockOwnNotice(context, viewer, id);
    const now = context.clock.now();
    if (notice.status === 'cancelled') return;
    if (notice.endsAt <= now) throw new Refusal('notice_closed', 'This walk is already over.');
    await context.db.update(notices).set({ status: 'cancelled', cancelledAt: now }).where(eq(notices.id, id));
    await announce(context, viewer, notice);
  });
}

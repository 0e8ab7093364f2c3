import { REQUEST_LIMITS, type FriendRequest, type Hello, type Standing } from '@buddy/core';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { publish } from '../db/events';
import { dogs, friendRequests, type RequestRow } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import { notFound, Refusal } from '../lib/refusal';
import { lockOwners, requireActive } from './accounts';
import { spend, type Allowance } from './allowances';
import { inTransaction, type Context, type Viewer } from './context';
import { openConversation } from './conversations';
import { readRequest } from './request-views';
import { standingWith } from './standing';
import { canMeetDog } from './visibility';

type Answer = Exclude<RequestRow['status'], 'pending'>;

const HELLOS: Allowance = {
  name: 'requests',
  max: REQUEST_LIMITS.perDay,
  windowMs: DAY_MS,
  code: 'request_limit',
  message: `You can say hello ${REQUEST_LIMITS.perDay} times in 24 hours.`,
};

const ANSWERS: Record<Answer, { by: 'fromUserId' | 'toUserId'; daysToWait?: number }> = {
  accepted: { by: 'toUserId' },
  declined: { by: 'toUserId', daysToWait: REQUEST_LIMITS.daysAfterDecline },
  withdrawn: { by: 'fromUserId', daysToWait: REQUEST_LIMITS.daysAfterWithdrawal },
};

function requireStrangers(standing: Standing): void {
  switch (standing.state) {
    case 'friends':
      throw new Refusal('already_friends', 'You already have a chat with this owner.');
    case 'sent':
      throw new Refusal('request_pending', 'Your request to this owner is still pending.');
    case 'received':
      throw new Refusal('request_pending', 'This owner has already said hello. Answer them in Chats.');
    case 'waiting':
      throw new Refusal('request_wait', `You can ask this owner again on ${standing.until.slice(0, 10)}.`);
  }
}

function announce({ db }: Context, { fromUserId, toUserId }: RequestRow): Promise<void> {
  return publish(db, { type: 'changed', topic: 'requests', userIds: [fromUserId, toUserId] });
}

/** Stores a request that has passed the checks, and tells both owners. */
export async function fileRequest(
  context: Context,
  request: Hello & { fromUserId: string; toUserId: string; clientId?: string },
): Promise<RequestRow> {
  const values = { ...request, createdAt: context.clock.now() };
  const filed = onlyRow(await context.db.insert(friendRequests).values(values).returning());
  await announce(context, filed);
  return filed;
}

export function sendRequest(
  context: Context,
  viewer: Viewer,
  hello: Hello & { clientId?: string },
): Promise<FriendRequest> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const named = await db.select({ ownerId: dogs.ownerId }).from(dogs).where(eq(dogs.id, hello.toDogId));
    const owners = await lockOwners(context, [viewer.id, ...named.map(({ ownerId }) => ownerId)]);
    requireActive(owners.find(({ id }) => id === viewer.id));

    if (hello.clientId !== undefined) {
      const [earlier] = await db
        .select({ id: friendRequests.id })
        .from(friendRequests)
        .where(and(eq(friendRequests.fromUserId, viewer.id), eq(friendRequests.clientId, hello.clientId)));
      if (earlier) return readRequest(context, viewer, earlier.id);
    }

    const [mine] = await db
      .select({ hidden: dogs.hidden })
      .from(dogs)
      .where(and(eq(dogs.id, hello.fromDogId), eq(dogs.ownerId, viewer.id)));
    const [theirs] = await db
      .select({ ownerId: dogs.ownerId })
      .from(dogs)
      .where(and(eq(dogs.id, hello.toDogId), canMeetDog(viewer, clock.now())));
    if (!mine || !theirs) throw notFound('dog');
    if (mine.hidden) throw new Refusal('dog_hidden', 'A hidden dog cannot say hello.');

    requireStrangers(await standingWith(context, viewer, theirs.ownerId));
    await spend(context, HELLOS, viewer.id);
    const { id } = await fileRequest(context, { ...hello, fromUserId: viewer.id, toUserId: theirs.ownerId });
    return readRequest(context, viewer, id);
  });
}

/** Giving the same answer again changes nothing. */
export function answerRequest(
  context: Context,
  viewer: Viewer,
  id: string,
  answer: Answer,
): Promise<FriendRequest> {
  const { by, daysToWait } = ANSWERS[answer];
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const asked = await readRequest(context, viewer, id);
    if (asked[by] !== viewer.id) throw notFound('request');
    await lockOwners(context, [asked.fromUserId, asked.toUserId]);

    const respondedAt = clock.now();
    const [answered] = await db
      .update(friendRequests)
      .set({
        status: answer,
        respondedAt,
        askAgainAt: daysToWait ? new Date(respondedAt.getTime() + daysToWait * DAY_MS) : null,
      })
      .where(and(eq(friendRequests.id, id), eq(friendRequests.status, 'pending')))
      .returning();
    if (answered) {
      if (answer === 'accepted') await openConversation(context, answered);
      await announce(context, answered);
    }

    // Read under the lock, so a block that came first undoes the answer.
    const request = await readRequest(context, viewer, id);
    if (request.status !== answer) {
      throw new Refusal('request_answered', `This request has already been ${request.status}.`);
    }
    return request;
  });
}

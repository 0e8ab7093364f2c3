import type { FriendRequest, Page, PageQuery } from '@buddy/core';
import { and, desc, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import { conversations, dogs, friendRequests, users } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import { notFound } from '../lib/refusal';
import type { Context, Viewer } from './context';
import { DOG_REF } from './dog-ref';
import { openPager } from './paging';
import { dogIsShown, ownerIsShown } from './visibility';

const { id, fromUserId, toUserId, fromDogId, toDogId, status, createdAt, respondedAt, askAgainAt } =
  friendRequests;

export function awaitsAnswerOf(viewer: Viewer): SQL {
  return sql`(${toUserId} = ${viewer.id} and ${status} = 'pending')`;
}

/** An answered request stays in its sender's list for a day, or for as long as they must wait. */
function isLatelyFrom({ clock }: Context, viewer: Viewer): SQL | undefined {
  return and(
    eq(fromUserId, viewer.id),
    or(eq(status, 'pending'), gt(respondedAt, clock.fromNow(-DAY_MS)), gt(askAgainAt, clock.now())),
  );
}

async function findRequests(
  { db }: Context,
  viewer: Viewer,
  wanted: SQL | undefined,
  limit: number,
): Promise<FriendRequest[]> {
  const isMine = eq(fromUserId, viewer.id);
  const otherOwner = sql`case when ${isMine} then ${toUserId} else ${fromUserId} end`;
  const otherDog = sql`case when ${isMine} then ${toDogId} else ${fromDogId} end`;
  const rows = await db
    .select({
      request: friendRequests,
      owner: { id: users.id, nickname: users.nickname },
      dog: { ...DOG_REF, cautions: dogs.cautions },
      conversationId: conversations.id,
    })
    .from(friendRequests)
    .innerJoin(users, eq(users.id, otherOwner))
    .leftJoin(dogs, and(eq(dogs.id, otherDog), dogIsShown(viewer.id)))
    .leftJoin(conversations, eq(conversations.requestId, id))
    .where(and(wanted, ownerIsShown(viewer.id, otherOwner)))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
  return rows.map(({ request: { clientId, askAgainAt, ...request }, owner, dog, conversationId }) => ({
    ...request,
    owner: { id: owner.id, nickname: owner.nickname ?? '' },
    dog,
    conversationId,
    createdAt: request.createdAt.toISOString(),
    respondedAt: request.respondedAt?.toISOString() ?? null,
  }));
}

/** A request that the viewer sent or received. */
export async function readRequest(
  context: Context,
  viewer: Viewer,
  requestId: string,
): Promise<FriendRequest> {
  const isParty = or(eq(fromUserId, viewer.id), eq(toUserId, viewer.id));
  const [request] = await findRequests(context, viewer, and(eq(id, requestId), isParty), 1);
  if (!request) throw notFound('request');
  return request;
}

export async function listRequests(
  context: Context,
  viewer: Viewer,
  { box, ...query }: PageQuery & { box: 'incoming' | 'outgoing' },
): Promise<Page<FriendRequest>> {
  const { after, rowLimit, page } = openPager<[at: string, id: string]>(
    context,
    viewer,
    `${box} requests`,
    query,
  );
  const wanted = and(
    box === 'incoming' ? awaitsAnswerOf(viewer) : isLatelyFrom(context, viewer),
    after && sql`(${createdAt}, ${id}) < (${after[0]}, ${after[1]})`,
  );
  return page(
    await findRequests(context, viewer, wanted, rowLimit),
    (request) => [request.createdAt, request.id],
    (request) => request,
  );
}

import { REQUEST_LIMITS, type Standing } from '@buddy/core';
import { and, eq, or } from 'drizzle-orm';
import { conversations, friendRequests, type RequestRow } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import type { Context, Viewer } from './context';
import { isPair } from './visibility';

const DAYS_TO_WAIT: Record<RequestRow['status'], number> = {
  pending: 0,
  accepted: 0,
  declined: REQUEST_LIMITS.daysAfterDecline,
  withdrawn: REQUEST_LIMITS.daysAfterWithdrawal,
};

/** Where the viewer stands with an owner, which decides what the "Say hello" button offers. */
export async function standingWith(
  { db, clock }: Context,
  viewer: Viewer,
  ownerId: string,
): Promise<Standing> {
  if (ownerId === viewer.id) return { state: 'own' };

  const [chat] = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(isPair(conversations.userA, conversations.userB, viewer.id, ownerId));
  if (chat) return { state: 'friends', conversationId: chat.id };

  const { fromUserId, toUserId } = friendRequests;
  const requests = await db
    .select()
    .from(friendRequests)
    .where(
      or(
        and(eq(fromUserId, viewer.id), eq(toUserId, ownerId)),
        and(eq(fromUserId, ownerId), eq(toUserId, viewer.id)),
      ),
    );
  const pending = requests.find(({ status }) => status === 'pending');
  if (pending)
    return { state: pending.fromUserId === viewer.id ? 'sent' : 'received', requestId: pending.id };

  const waitEnds = requests
    .filter((request) => request.fromUserId === viewer.id)
    .map(({ respondedAt, status }) => Number(respondedAt) + DAYS_TO_WAIT[status] * DAY_MS);
  const until = new Date(Math.max(0, ...waitEnds));
  return until > clock.now() ? { state: 'waiting', until: until.toISOString() } : { state: 'none' };
}

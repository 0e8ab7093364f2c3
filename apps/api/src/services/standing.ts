import type { Standing } from '@buddy/core';
import { and, eq, gt, or } from 'drizzle-orm';
import { conversations, friendRequests } from '../db/schema';
import type { Context, Viewer } from './context';
import { isPair } from './visibility';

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

  const { fromUserId, toUserId, status, askAgainAt } = friendRequests;
  const isPending = eq(status, 'pending');
  const requests = await db
    .select()
    .from(friendRequests)
    .where(
      or(
        and(eq(fromUserId, viewer.id), eq(toUserId, ownerId), or(isPending, gt(askAgainAt, clock.now()))),
        and(eq(fromUserId, ownerId), eq(toUserId, viewer.id), isPending),
      ),
    );
  const pending = requests.find((request) => request.status === 'pending');
  if (pending)
    return { state: pending.fromUserId === viewer.id ? 'sent' : 'received', requestId: pending.id };

  const until = requests[0]?.askAgainAt;
  return until ? { state: 'waiting', until: until.toISOString() } : { state: 'none' };
}

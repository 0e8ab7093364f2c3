import { and, eq, gt } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { publish } from '../db/events';
import { conversations, friendRequests, notices } from '../db/schema';
import type { Context } from './context';

/** Tells everyone who may have this owner on screen to read their requests, chats and notices again. */
export async function announceOwnerChange({ db, clock }: Context, ownerId: string): Promise<void> {
  const { userA, userB } = conversations;
  const { fromUserId, toUserId } = friendRequests;
  const contacts = await union(
    db.select({ id: userA }).from(conversations).where(eq(userB, ownerId)),
    db.select({ id: userB }).from(conversations).where(eq(userA, ownerId)),
    db.select({ id: fromUserId }).from(friendRequests).where(eq(toUserId, ownerId)),
    db.select({ id: toUserId }).from(friendRequests).where(eq(fromUserId, ownerId)),
  );
  for (const { id } of contacts) {
    if (id) await publish(db, { type: 'changed', topic: 'requests', userIds: [id] });
  }

  const walks = await db
    .select({ lat: notices.lat, lng: notices.lng })
    .from(notices)
    .where(
      and(eq(notices.ownerId, ownerId), eq(notices.status, 'upcoming'), gt(notices.endsAt, clock.now())),
    );
  for (const point of walks) await publish(db, { type: 'notices-near', point });
}

import { and, eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { publish } from '../db/events';
import { conversations, friendRequests, notices } from '../db/schema';
import type { Context } from './context';
import { isUpcoming } from './notice-lists';

// An id takes 39 of a payload's 8,000 bytes.
const IDS_PER_EVENT = 150;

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
  const userIds = contacts.flatMap(({ id }) => id ?? []);
  while (userIds.length > 0) {
    await publish(db, { type: 'changed', topic: 'requests', userIds: userIds.splice(0, IDS_PER_EVENT) });
  }

  const walks = await db
    .select({ lat: notices.lat, lng: notices.lng })
    .from(notices)
    .where(and(eq(notices.ownerId, ownerId), isUpcoming(clock.now())));
  for (const point of walks) await publish(db, { type: 'notices-near', point });
}

import { and } from 'drizzle-orm';
import { friendRequests } from '../db/schema';
import type { Context, Viewer } from './context';
import { awaitsAnswerOf } from './request-views';
import { ownerIsShown } from './visibility';

export function countRequestsToAnswer({ db }: Context, viewer: Viewer): Promise<number> {
  return db.$count(
    friendRequests,
    and(awaitsAnswerOf(viewer), ownerIsShown(viewer.id, friendRequests.fromUserId)),
  );
}

import { cellCentre, metresBetween, NEARBY_LIMITS, type Point } from '@buddy/core';
import { inArray } from 'drizzle-orm';
import { users } from '../db/schema';
import type { Context } from '../services/context';
import { createChatRelay } from './chat-relay';
import type { Peer } from './peer';
import type { Roster } from './roster';

function livesNear({ viewer }: Peer, point: Point): boolean {
  const home = viewer?.homeCell ?? null;
  return home !== null && metresBetween(cellCentre(home), point) < NEARBY_LIMITS.radiusM;
}

/** Turns the events of every server process into frames for this one's sockets. Gives back the way to stop. */
export function relayEvents(context: Context, roster: Roster): () => void {
  const relayChat = createChatRelay(context, roster);

  async function followHomes(ownerIds: string[]): Promise<void> {
    if (roster.of(ownerIds).length === 0) return;
    const homes = await context.db
      .select({ id: users.id, homeCell: users.homeCell })
      .from(users)
      .where(inArray(users.id, ownerIds));
    for (const { id, homeCell } of homes) {
      for (const { viewer } of roster.of([id])) if (viewer) viewer.homeCell = homeCell;
    }
  }

  return context.events.subscribe(async (event) => {
    switch (event.type) {
      case 'message':
      case 'read':
        return relayChat(event);
      case 'changed':
        // An owner's notices change when their home moves.
        if (event.topic === 'notices') await followHomes(event.userIds);
        return roster.of(event.userIds).forEach((peer) => peer.send({ type: 'changed', topic: event.topic }));
      case 'notices-near':
        return roster
          .all()
          .filter((peer) => livesNear(peer, event.point))
          .forEach((peer) => peer.send({ type: 'changed', topic: 'notices' }));
      case 'signed-out':
        return roster.dismiss(
          roster.all().filter(({ viewer }) => viewer?.signInId === event.signInId),
          'signInEnded',
        );
      case 'account-closed':
        return roster.dismiss(roster.of([event.userId]), 'signInEnded');
      case 'gap':
        return roster.dismiss(roster.all(), 'catchUp');
    }
  });
}

import { SOCKET_LIMITS } from '@buddy/core';
import { Refusal } from '../lib/refusal';
import type { Context } from '../services/context';
import { authenticate } from '../services/tokens';
import type { Peer } from './peer';

/** The signed-in sockets of this process, by owner. */
export class Roster {
  private readonly byOwner = new Map<string, Set<Peer>>();
  private dismissals = 0;

  /** Refuses as `authenticate` does, and when the account has its fill of sockets. */
  async admit(context: Context, peer: Peer, token: string): Promise<void> {
    const dismissalsBefore = this.dismissals;
    const viewer = await authenticate(context, token);
    // A sign-in that ended meanwhile may have been this one, which was not yet listed.
    if (this.dismissals !== dismissalsBefore) return this.admit(context, peer, token);
    if (!peer.staysOpen()) return;
    const peers = this.byOwner.get(viewer.id) ?? new Set<Peer>();
    // Closing the oldest instead would have the owner's devices push each other out without end.
    if (peers.size >= SOCKET_LIMITS.perAccount) {
      throw new Refusal('too_often', `An account can have ${SOCKET_LIMITS.perAccount} sockets open at once.`);
    }
    peer.viewer = viewer;
    this.byOwner.set(viewer.id, peers.add(peer));
  }

  remove(peer: Peer): void {
    if (!peer.viewer) return;
    const peers = this.byOwner.get(peer.viewer.id);
    peers?.delete(peer);
    if (peers?.size === 0) this.byOwner.delete(peer.viewer.id);
  }

  dismiss(peers: Peer[], why: Parameters<Peer['close']>[0]): void {
    this.dismissals++;
    for (const peer of peers) peer.close(why);
  }

  of(ownerIds: string[]): Peer[] {
    return [...new Set(ownerIds)].flatMap((id) => [...(this.byOwner.get(id) ?? [])]);
  }

  all(): Peer[] {
    return this.of([...this.byOwner.keys()]);
  }
}

import { SOCKET_LIMITS } from '@buddy/core';
import type { Clock } from '../lib/clock';

/** A token bucket. The function that it gives spends one frame, and says whether there was one to spend. */
export function createFrameBudget(clock: Clock): () => boolean {
  let left: number = SOCKET_LIMITS.burstFrames;
  let countedAt = clock.now().getTime();
  return () => {
    const now = clock.now().getTime();
    const earned = (Math.max(0, now - countedAt) / 1000) * SOCKET_LIMITS.framesPerSecond;
    left = Math.min(SOCKET_LIMITS.burstFrames, left + earned);
    countedAt = now;
    if (left < 1) return false;
    left -= 1;
    return true;
  };
}

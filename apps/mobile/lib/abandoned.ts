const ABANDONED_MS = 30 * 24 * 60 * 60 * 1000;

/** For what waits on the device for an owner who may never come back to it. */
export function isAbandoned(writtenAt: number): boolean {
  return Date.now() - writtenAt > ABANDONED_MS;
}

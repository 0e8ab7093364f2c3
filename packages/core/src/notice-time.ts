import { NOTICE_LIMITS } from './limits';

// These compare instants, never wall-clock times, so midnight, time zones and clock changes do not matter.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

interface WalkTime {
  startsAt: string;
  durationMin: number;
}

export function walkEnd({ startsAt, durationMin }: WalkTime): Date {
  return new Date(Date.parse(startsAt) + durationMin * MINUTE_MS);
}

export function walkPhase(walk: WalkTime, now: number): 'ahead' | 'underWay' | 'over' {
  if (now < Date.parse(walk.startsAt)) return 'ahead';
  return now < walkEnd(walk).getTime() ? 'underWay' : 'over';
}

export function latestStart(now: number): Date {
  return new Date(now + NOTICE_LIMITS.daysAhead * DAY_MS);
}

/** Why a walk cannot be announced for this start, or null when it can. */
export function startProblem(startsAt: string, now: number): 'passed' | 'tooFar' | null {
  const start = Date.parse(startsAt);
  if (start <= now) return 'passed';
  return start > latestStart(now).getTime() ? 'tooFar' : null;
}

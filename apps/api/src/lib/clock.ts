export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every rule reads the time from here and never from the database, so that tests can move it. */
export class Clock {
  private offsetMs = 0;

  now(): Date {
    return this.fromNow(0);
  }

  /** Negative for a time in the past. */
  fromNow(ms: number): Date {
    return new Date(Date.now() + this.offsetMs + ms);
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}

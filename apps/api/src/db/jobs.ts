import { lte } from 'drizzle-orm';
import { MINUTE_MS, type Clock } from '../lib/clock';
import type { Log } from '../lib/log';
import type { Db } from './database';
import { jobRuns } from './schema';

export interface Jobs {
  /** Has one of the server's processes do the work about once in each period. */
  every(name: string, periodMs: number, work: () => Promise<unknown>): void;
  runDue(): Promise<void>;
  start(): void;
  /** Waits for the job under way. */
  stop(): Promise<void>;
}

export function createJobs(db: Db, clock: Clock, log: Log): Jobs {
  const jobs = new Map<string, { periodMs: number; work: () => Promise<unknown> }>();
  let running = Promise.resolve();
  let stopTimer: (() => void) | undefined;

  async function claim(name: string, periodMs: number): Promise<boolean> {
    const startedAt = clock.now();
    const claimed = await db
      .insert(jobRuns)
      .values({ name, startedAt })
      .onConflictDoUpdate({
        target: jobRuns.name,
        set: { startedAt },
        setWhere: lte(jobRuns.startedAt, clock.fromNow(-periodMs)),
      })
      .returning();
    return claimed.length > 0;
  }

  async function runEach(): Promise<void> {
    for (const [name, { periodMs, work }] of jobs) {
      try {
        if (await claim(name, periodMs)) await work();
      } catch (err) {
        log.error({ err, job: name }, 'A periodic job failed');
      }
    }
  }

  const runDue = (): Promise<void> => (running = running.then(runEach));
  return {
    every: (name, periodMs, work) => void jobs.set(name, { periodMs, work }),
    runDue,
    start() {
      void runDue();
      const timer = setInterval(runDue, MINUTE_MS);
      stopTimer = () => clearInterval(timer);
    },
    stop() {
      stopTimer?.();
      return running;
    },
  };
}

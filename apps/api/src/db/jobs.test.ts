import { expect, test, vi } from 'vitest';
import { HOUR_MS } from '../lib/clock';
import { createLog } from '../lib/log';
import { useTestServer } from '../testing/server';
import { publish } from './events';
import { createJobs } from './jobs';

const server = useTestServer();

test('several processes run a job once in each period, even after another job fails', async () => {
  const work = vi.fn(async () => {});
  const processes = [1, 2, 3].map(() => createJobs(server.db, server.clock, createLog('silent')));
  for (const jobs of processes) {
    jobs.every('failing', HOUR_MS, () => Promise.reject(new Error('failed')));
    jobs.every('counting', HOUR_MS, work);
  }
  for (const [wait, runs] of [
    [0, 1],
    [HOUR_MS / 2, 1],
    [HOUR_MS / 2, 2],
  ]) {
    server.clock.advance(wait);
    await Promise.all(processes.map((jobs) => jobs.runDue()));
    expect(work).toHaveBeenCalledTimes(runs);
  }
});

test('an event is delivered only if its transaction commits', async () => {
  const undone = server.db.transaction(async (tx) => {
    await publish(tx, { type: 'account-closed', userId: 'undone' });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow();
  await server.db.transaction((tx) => publish(tx, { type: 'account-closed', userId: 'committed' }));
  await expect.poll(() => server.events).toEqual([{ type: 'account-closed', userId: 'committed' }]);
});

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NOBODY = 65_534;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Where PostgreSQL's own programs are, or undefined when it is not installed. */
export function postgresPrograms() {
  try {
    return execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  } catch {
    return undefined;
  }
}

/** A running PostgreSQL cluster in a scratch folder. `tuning` holds settings such as "jit=off". */
export async function startCluster(tuning: string[] = []) {
  const programs = postgresPrograms();
  if (!programs) throw new Error('PostgreSQL is not installed: pg_config is not on the PATH.');
  const folder = mkdtempSync(join(tmpdir(), 'buddy-cluster-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...user,
      cwd: tmpdir(),
      stdio: 'pipe',
    });

  const port = await freePort();
  const settings = [...tuning, `port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories='];
  let running = false;
  function start() {
    run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', settings.map((each) => `-c ${each}`).join(' '));
    running = true;
  }
  /** `immediate` is a crash, which the next start recovers from. */
  function stop(mode: 'fast' | 'immediate') {
    run('pg_ctl', 'stop', `--mode=${mode}`);
    running = false;
  }

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      if (running) stop('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

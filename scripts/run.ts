import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = join(ROOT, 'apps/mobile');

interface Options {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Shows the output only if the command fails. */
  quiet?: boolean;
}

/** Runs a shell command with the project's tools on the path, and exits if it fails. */
export function run(command: string, { cwd = ROOT, env, quiet }: Options = {}): void {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const { status, stdout, stderr } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: quiet ? 'pipe' : 'inherit',
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status === 0) return;
  console.error(`${stdout ?? ''}${stderr ?? ''}\nFailed: ${command}`);
  process.exit(status ?? 1);
}

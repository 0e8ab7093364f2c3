import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../lib/settings';

const CLI = fileURLToPath(new URL('../cli.ts', import.meta.url));

/** The real command in a process of its own, with no settings but these. */
export function runCommand(args: string[], env: Environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, ...args], { env: { PORT: '0', ...env } });
  let output = '';
  let over = false;
  let wake = () => {};
  let changed = Promise.resolve();
  function announce() {
    wake();
    changed = new Promise((resolve) => (wake = resolve));
  }
  announce();
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => {
      output += text;
      announce();
    });
  }
  const ended = once(child, 'close').then(([status]) => {
    over = true;
    announce();
    return { status: status as number | null, output };
  });

  /** Waits for the pattern to be printed, and gives its first group. */
  async function printed(pattern: RegExp) {
    while (!pattern.test(output)) {
      if (over) throw new Error(`The command ended without printing ${pattern}:\n${output}`);
      await changed;
    }
    return pattern.exec(output)![1]!;
  }

  return {
    pid: child.pid!,
    ended,
    printed,
    /** Waits until it is serving. */
    url: () => printed(/running at (\S+)\/app\//),
    /** Resolves once the process is gone. */
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
  };
}

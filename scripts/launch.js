// @ts-check
// The one script that must run before anything is installed, which is why it is JavaScript.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const [task, ...options] = process.argv.slice(2);

// npm runs `prepare` to pack and to install from git, which need a build, and for an install in a checkout.
const { INIT_CWD = root, npm_command } = process.env;
if (task === 'prepare' && npm_command !== 'pack' && join(INIT_CWD, sep).startsWith(root)) process.exit(0);

const stamp = `${root}node_modules/.installed-lockfile`;
const lockfile = createHash('sha256')
  .update(readFileSync(`${root}package-lock.json`))
  .digest('hex');
const installed = existsSync(`${root}node_modules/tsx`);

if (!installed || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== lockfile) {
  console.log(installed ? 'Checking dependencies…' : 'Installing dependencies (a minute or two, once)…');
  const command = `npm ${installed ? 'install --no-save' : 'ci'} --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error`;
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, lockfile);
}

const { tsImport } = await import('tsx/esm/api');
await tsImport(task === 'test' ? './test.ts' : './build.ts', import.meta.url);

if (task === 'serve' || task === 'demo') {
  process.argv.splice(2, Infinity, task, ...options);
  await import(new URL('../dist/server.js', import.meta.url).href);
}

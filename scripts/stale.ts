import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run';

const NOT_SOURCE = /^(?:\..*|node_modules|dist|ios|android|testing|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function sourceFiles(folder: string): string[] {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name),
    );
}

/** Builds `dist/<output>` unless it was last built from these very sources. */
export async function buildIfStale(
  output: string,
  folders: string[],
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...['scripts', ...folders].flatMap(sourceFiles)]) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, '.cache', `${output}.built`);
  const present = existsSync(stamp) && existsSync(join(ROOT, 'dist', output));
  if (present && readFileSync(stamp, 'utf8') === fingerprint) return;

  rmSync(stamp, { force: true });
  await build();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}

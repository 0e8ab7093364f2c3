import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    blankDatabase: string;
  }
}

/** Creating a PGlite database takes seconds and loading one does not, so it is created once for all files. */
export default async function setup(project: TestProject) {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const folder = await mkdtemp(join(tmpdir(), 'buddy-blank-'));
  const blank = await PGlite.create();
  const dump = await blank.dumpDataDir('none');
  await blank.close();
  await writeFile(join(folder, 'blank.tar'), Buffer.from(await dump.arrayBuffer()));
  project.provide('blankDatabase', join(folder, 'blank.tar'));
  return () => rm(folder, { recursive: true });
}

// Brings dist/ up to date: the server as one file, and the web app with compressed copies of its files.
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { dependencies } from '../package.json';
import { MOBILE, ROOT, run } from './run';
import { buildIfStale } from './stale';

const DIST = join(ROOT, 'dist');

// The higher levels would add many seconds to a first start.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

await buildIfStale('server.js', ['apps/api', 'packages/core'], async () => {
  console.log('Building the server…');
  await build({
    entryPoints: [join(ROOT, 'apps/api/src/cli.ts')],
    outfile: join(DIST, 'server.js'),
    banner: { js: '#!/usr/bin/env node' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await rm(join(DIST, 'migrations'), { recursive: true, force: true });
  await cp(join(ROOT, 'apps/api/src/db/migrations'), join(DIST, 'migrations'), { recursive: true });
});

await buildIfStale('web', ['apps/mobile', 'packages/core'], async () => {
  console.log('Building the web app (a minute or two the first time)…');
  const web = join(DIST, 'web');
  run('expo export --platform web --output-dir dist/web', { cwd: MOBILE, quiet: true });
  await rm(web, { recursive: true, force: true });
  await cp(join(MOBILE, 'dist/web'), web, { recursive: true });
  const files = await readdir(web, { recursive: true });
  const compressible = files.filter((file) => /\.(?:js|css|html|ttf|wasm)$/.test(file));
  await Promise.all(compressible.map((file) => compress(join(web, file))));
});

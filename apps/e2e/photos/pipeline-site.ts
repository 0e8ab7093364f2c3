import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';

export const PIPELINE = path.join(import.meta.dirname, '../../mobile/lib/photos');

const PAGE = '<!doctype html><input type="file" multiple><script src="/page"></script>';
const POLICY = "script-src 'self' blob: 'wasm-unsafe-eval'";

export interface PipelineSite {
  url: string;
  close(): void;
}

interface SiteOptions extends Pick<BuildOptions, 'plugins' | 'alias' | 'define' | 'loader'> {
  /** The page's script, in place of the usual one. */
  page?: string;
  /** Scripts to serve as they are, by address. */
  files?: Record<string, string>;
}

/** Serves a page with the app's own photo modules and their workers, bundled as for the web. */
export async function servePipeline({
  page,
  files = {},
  ...options
}: SiteOptions = {}): Promise<PipelineSite> {
  const { outputFiles } = await build({
    entryPoints: {
      page: page ?? path.join(import.meta.dirname, 'in-page.ts'),
      'photo-worker': path.join(PIPELINE, 'browser/photo-worker.ts'),
      'heic-worker': path.join(PIPELINE, 'browser/heic-worker.ts'),
    },
    resolveExtensions: ['.web', ''].flatMap((twin) => ['.tsx', '.ts', '.js'].map((type) => twin + type)),
    bundle: true,
    write: false,
    outdir: '/',
    logLevel: 'error',
    ...options,
  });
  const bundles = new Map(outputFiles.map((file) => [`/${path.basename(file.path, '.js')}`, file.contents]));
  for (const [address, file] of Object.entries(files)) bundles.set(address, await readFile(file));

  const server = createServer((request, response) => {
    const script = bundles.get(request.url ?? '');
    response.setHeader('content-type', script ? 'text/javascript' : 'text/html');
    response.setHeader('content-security-policy', POLICY);
    response.end(script ?? PAGE);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`, close: () => server.close() };
}

import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const RUNS_FROM_SOURCE = import.meta.url.endsWith('.ts');
const BUILT_WEB_APP = fileURLToPath(
  new URL(RUNS_FROM_SOURCE ? '../../../../dist/web' : './web', import.meta.url),
);

const HASHED_NAME = /[.-][0-9a-f]{32}[^\\/]*$/;
const OPEN = { config: { access: 'public' }, schema: { hide: true } } as const;

export async function serveWebApp(app: FastifyInstance, folder: string = BUILT_WEB_APP): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const path of ['/', '/app']) app.get(path, OPEN, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', OPEN, ({ params }, reply) =>
    // An address with no extension is one of the app's screens.
    reply.sendFile(extname(params['*']) ? params['*'] : 'index.html'),
  );
}

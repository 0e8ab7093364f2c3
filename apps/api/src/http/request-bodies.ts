import type { FastifyInstance } from 'fastify';

export const JSON_BODY_BYTES = 64_000;
const LINGER_MS = 1000;

/** Some clients name JSON as the type of every call, also of those that have no body. */
export function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
}

/**
 * Hangs up on a body that goes on after its refusal. It is thrown away for a moment first, since a client whose
 * connection is reset while it writes never sees the answer.
 */
export function cutOffRefusedBodies(app: FastifyInstance): void {
  app.addHook('onSend', async ({ raw }, reply) => {
    if (raw.complete || reply.statusCode < 400) return;
    reply.removeHeader('connection');
    raw.unpipe().resume();
    setTimeout(() => raw.complete || raw.socket.destroy(), LINGER_MS);
  });
}

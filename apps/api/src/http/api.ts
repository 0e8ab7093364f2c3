import { failureSchema, type CheckedInput, type Endpoint, type EndpointReply } from '@buddy/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../lib/refusal';
import type { Context } from '../services/context';
import { authenticate, type SignedInViewer } from '../services/tokens';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    viewer: SignedInViewer | null;
  }
}

type Call<E extends Endpoint> = CheckedInput<E> & {
  viewer: E extends { access: 'public' } ? null : SignedInViewer;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** What each file in `routes/` is given. */
export interface Api {
  app: FastifyInstance;
  context: Context;
  /** Serves one call of the contract. A handler that sends something other than JSON uses `reply`. */
  handle<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => EndpointReply<E> | Promise<EndpointReply<E>>,
  ): void;
}

/** Closes every route, however it is registered, unless its `access` opens it. It runs before a body is read. */
export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.viewer = await authenticate(context, token);
    if (access === 'moderator' && request.viewer.role !== 'moderator') {
      throw new Refusal('forbidden', 'Only moderators can do this.');
    }
  });
}

export function createApi(app: FastifyInstance, context: Context): Api {
  return {
    app,
    context,
    handle<E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => unknown) {
      const { method, path, summary, access, params, query, body, response } = endpoint;
      app.route({
        method,
        url: path,
        config: { access },
        schema: {
          summary,
          ...(access === 'public' && { security: [] }),
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          response: { ...(response ? { 200: response } : { 204: z.undefined() }), default: failureSchema },
        },
        async handler(request, reply) {
          const { viewer, params, query, body } = request;
          reply.header('cache-control', 'no-store').code(response ? 200 : 204);
          const result = await handler({ viewer, params, query, body, request, reply } as unknown as Call<E>);
          return reply.sent ? reply : reply.send(response ? result : undefined);
        },
      });
    },
  };
}

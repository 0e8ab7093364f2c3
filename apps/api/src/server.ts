import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { createApi, guardRoutes } from './http/api';
import { hangUpOnClose } from './http/closing';
import { sendConnectionFailure, sendFailure } from './http/failures';
import { serveOpenApi } from './http/openapi';
import { acceptEmptyJson, cutOffRefusedBodies, JSON_BODY_BYTES } from './http/request-bodies';
import { addSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { MINUTE_MS } from './lib/clock';
import { notFound } from './lib/refusal';
import { FEATURES } from './routes';
import type { Context } from './services/context';

/** The whole server, not yet listening. */
export async function buildServer(context: Context, webFolder?: string): Promise<FastifyInstance> {
  const { TRUSTED_PROXIES } = context.settings;
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES,
    bodyLimit: JSON_BODY_BYTES,
    requestTimeout: 5 * MINUTE_MS,
    return503OnClosing: false,
    frameworkErrors: sendFailure,
    clientErrorHandler: sendConnectionFailure,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) => sendFailure(notFound('address'), request, reply));
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'Answered');
  });
  hangUpOnClose(app);
  acceptEmptyJson(app);
  cutOffRefusedBodies(app);

  await addSecurityHeaders(app);
  guardRoutes(app, context);
  await serveOpenApi(app);
  await serveWebApp(app, webFolder);
  for (const feature of FEATURES) await app.register(async (scope) => feature(createApi(scope, context)));
  return app;
}

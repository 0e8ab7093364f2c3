import type { FastifyInstance } from 'fastify';
import { createWelcome } from './demo/welcome';
import { HOUR_MS } from './lib/clock';
import { openContext, type ContextOptions } from './open-context';
import { buildServer } from './server';
import type { Context } from './services/context';
import { deleteExpiredRows } from './services/housekeeping';

export interface StartOptions extends ContextOptions {
  webFolder?: string;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  /** Finishes the calls and jobs under way, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(options: StartOptions): Promise<RunningServer> {
  const { context, close: closeContext } = await openContext(options);
  const { settings, jobs } = context;
  let app: FastifyInstance | undefined;

  async function close(): Promise<void> {
    await app?.close();
    await closeContext();
  }

  try {
    if (options.mode === 'demo') context.welcome = createWelcome(context);
    jobs.every('delete expired rows', HOUR_MS, () => deleteExpiredRows(context));
    app = await buildServer(context, options.webFolder);
    const url = await app.listen({ port: settings.PORT, host: settings.HOST });
    jobs.start();
    return { url, app, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}

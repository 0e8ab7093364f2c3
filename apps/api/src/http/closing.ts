import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const PATIENCE_MS = 5000;

/**
 * Has `close()` answer the calls under way, then hang up on everyone. Node would wait forever for a connection that
 * has not finished a request, and browsers and proxies open such connections ahead of time.
 */
export function hangUpOnClose(app: FastifyInstance): void {
  const connections = new Set<Socket>();
  let underWay = 0;
  let closing = false;

  function hangUp(): void {
    for (const connection of connections) connection.destroy();
  }

  app.server.on('connection', (connection) => {
    if (closing) return void connection.destroy();
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  app.server.on('request', (_request, response) => {
    underWay++;
    response.once('close', () => --underWay === 0 && closing && hangUp());
  });
  app.addHook('preClose', async () => {
    closing = true;
    if (underWay === 0) hangUp();
    else setTimeout(hangUp, PATIENCE_MS).unref();
  });
}

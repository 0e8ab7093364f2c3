import { createServer, type Server } from 'node:http';
import { SOCKET_LIMITS, SOCKET_PATH } from '@buddy/core';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../services/context';
import { answerFrames } from './frames';
import { Peer } from './peer';
import { relayEvents } from './relay';
import { Roster } from './roster';

const SIGN_IN_MS = 10_000;
const HEARTBEAT_MS = 30_000;

/** Left to itself, the plugin sends an upgrade to any route, and one outside this scope would never hang up. */
function socketUpgrades(app: FastifyInstance): Server {
  const upgrades = createServer();
  app.server.on('upgrade', (request, stream, head) => {
    const isOurs = request.method === 'GET' && request.url?.split('?')[0] === SOCKET_PATH;
    if (!isOurs || !upgrades.emit('upgrade', request, stream, head)) stream.destroy();
  });
  return upgrades;
}

export async function serveSocket(app: FastifyInstance, context: Context): Promise<void> {
  const roster = new Roster();
  const stopRelaying = relayEvents(context, roster);
  const underWay = new Set<Promise<void>>();

  await app.register(websocket, {
    options: { server: socketUpgrades(app), maxPayload: SOCKET_LIMITS.frameBytes },
    // The library has already begun to close with the fitting code, such as 1009 for an oversized frame.
    errorHandler: (err) => context.log.info({ err }, 'A socket broke the protocol'),
    async preClose() {
      stopRelaying();
      for (const socket of app.websocketServer.clients) socket.terminate();
      await Promise.all(underWay);
    },
  });

  app.get(SOCKET_PATH, { websocket: true, config: { access: 'public' } }, (socket) => {
    const peer = new Peer(socket, context.clock);
    const answer = answerFrames(context, roster, peer);
    const deadline = setTimeout(() => peer.viewer ?? peer.close('signInEnded'), SIGN_IN_MS);
    const heartbeat = setInterval(() => peer.beat(), HEARTBEAT_MS);
    socket.on('message', (data) => {
      const answered = answer(data.toString()).finally(() => underWay.delete(answered));
      underWay.add(answered);
    });
    socket.on('close', () => {
      clearTimeout(deadline);
      clearInterval(heartbeat);
      roster.remove(peer);
    });
  });
}

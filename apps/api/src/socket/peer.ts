import { SOCKET_CLOSE_CODES, type ServerFrame } from '@buddy/core';
import type { WebSocket } from '@fastify/websocket';
import type { Clock } from '../lib/clock';
import type { SignedInViewer } from '../services/tokens';

const MOST_UNSENT_BYTES = 1_000_000;

/** One open socket. */
export class Peer {
  /** Set once its first frame has proved who it is. */
  viewer: SignedInViewer | undefined;
  private readonly socket: WebSocket;
  private readonly clock: Clock;
  private answeredPing = true;

  constructor(socket: WebSocket, clock: Clock) {
    this.socket = socket;
    this.clock = clock;
    socket.on('pong', () => (this.answeredPing = true));
  }

  /** Whether it may still be served. A socket whose token has run out is closed here. */
  staysOpen(): boolean {
    if (this.viewer && this.viewer.tokenExpiresAt <= this.clock.now()) this.close('signInEnded');
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    // An app that does not read would otherwise fill the server's memory.
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
    if (this.staysOpen()) this.socket.send(JSON.stringify(frame));
  }

  close(why: keyof typeof SOCKET_CLOSE_CODES): void {
    this.socket.close(SOCKET_CLOSE_CODES[why]);
  }

  /** Drops a socket that has not answered since the previous beat. */
  beat(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    if (this.staysOpen()) this.socket.ping();
  }
}

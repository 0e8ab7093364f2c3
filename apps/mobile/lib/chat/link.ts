import {
  isRejection,
  serverFrameSchema,
  SOCKET_CLOSE_CODES,
  type AppFrame,
  type Rejection,
  type ServerFrame,
} from '@buddy/core';
import { z } from 'zod';

export const LINK_TIMES = { answerMs: 10_000, heartbeatMs: 20_000, firstRetryMs: 500, lastRetryMs: 15_000 };

// Whoever ends a sign-in on this device should hear so from their own call, before the socket reports it.
const AFTER_SIGN_IN_ENDED_MS = 2000;

export type LinkEvent = ServerFrame | { type: 'lost' };
type Timer = ReturnType<typeof setTimeout>;

interface LinkOptions {
  openSocket: () => WebSocket;
  token: () => string | null;
  /** The server has refused this token for good. */
  onRejected: (token: string, why: Rejection) => void;
}

/** A newer server may refuse with a code that this version does not know. Dropped, that would stop the outbox. */
const frameSchema = serverFrameSchema.or(
  z
    .object({ type: z.literal('refused'), clientId: z.string().nullable(), message: z.string() })
    .transform((refusal) => ({ ...refusal, code: 'internal' as const })),
);

function readFrame(data: unknown): ServerFrame | undefined {
  try {
    return frameSchema.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may send frames that this version does not know.
    return undefined;
  }
}

/** Keeps one signed-in socket to the server: it watches for silence, and connects again with backoff. */
export class ChatLink {
  ready = false;
  private socket: WebSocket | undefined;
  private failures = 0;
  /** The next ping while connected, and the next attempt while not. */
  private nextStep: Timer | undefined;
  private silence: Timer | undefined;
  private readonly options: LinkOptions;
  private readonly listeners = new Set<(event: LinkEvent) => void>();

  constructor(options: LinkOptions) {
    this.options = options;
  }

  subscribe(listener: (event: LinkEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Starts afresh at once, even if the present socket looks open: one that slept may have died unnoticed. */
  connect(): void {
    this.failures = 0;
    this.open();
  }

  disconnect(): void {
    clearTimeout(this.nextStep);
    this.stopWaiting();
    const { socket, ready } = this;
    this.socket = undefined;
    this.ready = false;
    socket?.close();
    if (ready) this.emit({ type: 'lost' });
  }

  /** A frame sent while the link is not ready is dropped. */
  send(frame: AppFrame): void {
    if (!this.ready) return;
    this.socket?.send(JSON.stringify(frame));
    if (frame.type !== 'read') this.expectAnswer();
  }

  private open(): void {
    this.disconnect();
    const token = this.options.token();
    if (!token) return;

    const socket = this.options.openSocket();
    this.socket = socket;
    this.expectAnswer();
    socket.onopen = () => {
      // On Android, closing a socket that is still connecting does not stop it from opening.
      if (socket !== this.socket) return socket.close();
      socket.send(JSON.stringify({ type: 'auth', token } satisfies AppFrame));
    };
    socket.onmessage = ({ data }) => {
      const frame = socket === this.socket && readFrame(data);
      if (frame) this.receive(frame, token);
    };
    socket.onclose = ({ code }) => {
      if (socket === this.socket)
        this.retry(code === SOCKET_CLOSE_CODES.signInEnded ? AFTER_SIGN_IN_ENDED_MS : 0);
    };
  }

  private receive(frame: ServerFrame, token: string): void {
    this.stopWaiting();
    if (frame.type === 'ready') {
      this.ready = true;
      this.failures = 0;
    }
    if (this.ready) {
      clearTimeout(this.nextStep);
      this.nextStep = setTimeout(() => this.send({ type: 'ping' }), LINK_TIMES.heartbeatMs);
      return this.emit(frame);
    }
    this.retry();
    if (frame.type === 'refused' && isRejection(frame.code)) this.options.onRejected(token, frame.code);
  }

  private retry(soonestMs = 0): void {
    this.disconnect();
    const backoff = Math.min(LINK_TIMES.firstRetryMs * 2 ** this.failures++, LINK_TIMES.lastRetryMs);
    // Spread out, so that a server that restarts is not met by every app at once.
    this.nextStep = setTimeout(() => this.open(), soonestMs + (backoff * (1 + Math.random())) / 2);
  }

  private expectAnswer(): void {
    this.silence ??= setTimeout(() => this.retry(), LINK_TIMES.answerMs);
  }

  private stopWaiting(): void {
    clearTimeout(this.silence);
    this.silence = undefined;
  }

  private emit(event: LinkEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}

import { randomUUID } from 'node:crypto';
import { chatApi, PAGE_LIMITS, SOCKET_PATH, type Message } from '@buddy/core';
import NodeSocket from 'ws';
import { createClient } from '../../api/src/testing/client';
import { startCourier } from '../../mobile/lib/chat/courier';
import { ChatLink } from '../../mobile/lib/chat/link';
import { Outbox, type OutboxStorage } from '../../mobile/lib/chat/outbox';

interface Seat {
  url: string;
  accountId: string;
  token: string;
  conversationId: string;
}

function memoryStorage(): OutboxStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The app's own link, outbox and courier, with no screen. */
export class Phone {
  /** Every message that it has been given, by `seq`. */
  readonly known = new Map<number, Message>();
  /** The `seq` of each `message.new`, as they came. */
  readonly heard: number[] = [];
  readonly written: string[] = [];
  private readonly seat: Seat;
  private readonly storage = memoryStorage();
  private app: { outbox: Outbox; stop: () => void };

  constructor(seat: Seat) {
    this.seat = seat;
    this.app = this.launch();
  }

  get outbox(): Outbox {
    return this.app.outbox;
  }

  write(body: string): Promise<void> {
    this.written.push(body);
    return this.outbox.add({ clientId: randomUUID(), conversationId: this.seat.conversationId, body });
  }

  /** Closes the app and opens it again. Only its storage carries the outbox over. */
  relaunch(): void {
    this.stop();
    this.app = this.launch();
  }

  stop(): void {
    this.app.stop();
  }

  private launch(): Phone['app'] {
    const { url, accountId, token } = this.seat;
    const outbox = new Outbox(this.storage, accountId);
    const link = new ChatLink({
      openSocket: () => new NodeSocket(url + SOCKET_PATH).on('error', () => {}) as unknown as WebSocket,
      token: () => token,
      onRejected(_token, why) {
        throw new Error(`The token was rejected: ${why}`);
      },
    });
    link.subscribe((event) => {
      // A read that is cut short is made again with the next connection.
      if (event.type === 'ready') this.catchUp().catch(() => {});
      if (event.type === 'message.new') this.heard.push(event.message.seq);
      if (event.type === 'message.new') this.known.set(event.message.seq, event.message);
    });
    const stopCourier = startCourier(link, outbox);
    link.connect();
    return {
      outbox,
      stop() {
        stopCourier();
        link.disconnect();
      },
    };
  }

  private async catchUp(): Promise<void> {
    const { url, token, conversationId } = this.seat;
    let after = 0;
    while (this.known.has(after + 1)) after++;
    let cursor: string | undefined;
    do {
      const page = await createClient(url, token).call(chatApi.messages, {
        params: { id: conversationId },
        query: { after, cursor, limit: PAGE_LIMITS.max },
      });
      for (const message of page.items) this.known.set(message.seq, message);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}

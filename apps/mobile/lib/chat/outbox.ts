import { failureSchema, type Failure } from '@buddy/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const unsentSchema = z.object({
  version: z.literal(1),
  clientId: z.string(),
  conversationId: z.string(),
  body: z.string(),
  queuedAt: z.number(),
  /** Why the server refused it. It then waits for Retry. */
  failure: failureSchema.optional(),
});
export type Unsent = z.infer<typeof unsentSchema>;

/** The part of AsyncStorage that is used. */
export interface OutboxStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

function readUnsent(stored: string | null): Unsent[] {
  try {
    return [unsentSchema.parse(JSON.parse(stored ?? ''))];
  } catch {
    // Left where it is, as another version of the app may have written it.
    return [];
  }
}

/** One account's unsent messages, oldest first. Each has a key of its own, so no write can clobber another. */
export class Outbox {
  readonly store: StoreApi<{ unsent: Unsent[] }> = createStore(() => ({ unsent: [] as Unsent[] }));
  private readonly storage: OutboxStorage;
  private readonly prefix: string;
  private line: Promise<void> = Promise.resolve();

  constructor(storage: OutboxStorage, accountId: string) {
    this.storage = storage;
    this.prefix = `outbox:${accountId}:`;
    this.inTurn(async () => {
      const stored = await storage.multiGet(await this.keys());
      this.show(stored.flatMap(([, value]) => readUnsent(value)).sort((a, b) => a.queuedAt - b.queuedAt));
    });
  }

  get unsent(): Unsent[] {
    return this.store.getState().unsent;
  }

  /** The message is saved before anything can send it. If saving fails, this rejects and nothing is queued. */
  add(message: Pick<Unsent, 'clientId' | 'conversationId' | 'body'>): Promise<void> {
    return this.inTurn(async () => {
      // Rises even if the clock is set back, since it is also the order.
      const queuedAt = Math.max(Date.now(), (this.unsent.at(-1)?.queuedAt ?? 0) + 1);
      const added: Unsent = { version: 1, ...message, queuedAt };
      await this.save(added);
      this.show([...this.unsent, added]);
    });
  }

  /** Without a failure, the message is due to be sent again. */
  mark(clientId: string, failure?: Failure): void {
    const found = this.unsent.find((message) => message.clientId === clientId);
    if (!found) return;
    const marked = { ...found, failure };
    this.inTurn(() => this.save(marked));
    this.show(this.unsent.map((message) => (message === found ? marked : message)));
  }

  remove(clientId: string): void {
    this.inTurn(() => this.storage.multiRemove([this.prefix + clientId]));
    this.show(this.unsent.filter((message) => message.clientId !== clientId));
  }

  erase(): Promise<void> {
    return this.inTurn(async () => {
      this.show([]);
      await this.storage.multiRemove(await this.keys());
    });
  }

  /** A failed write that nobody awaits is let go: at worst a message is sent again, and the server knows it. */
  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.line.then(work);
    this.line = done.catch(() => undefined);
    return done;
  }

  private async keys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  private save(message: Unsent): Promise<void> {
    return this.storage.setItem(this.prefix + message.clientId, JSON.stringify(message));
  }

  private show(unsent: Unsent[]): void {
    this.store.setState({ unsent });
  }
}

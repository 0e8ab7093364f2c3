import { failureSchema, type Failure } from '@buddy/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isAbandoned } from '../abandoned';

const EVERY_OUTBOX = 'outbox:';

const unsentSchema = z.object({
  version: z.literal(1),
  clientId: z.string(),
  conversationId: z.string(),
  body: z.string(),
  queuedAt: z.number(),
  /** Why the server refused it. It then waits for Retry, unless this version no longer knows the reason. */
  failure: failureSchema.optional().catch(undefined),
});
export type Unsent = z.infer<typeof unsentSchema>;

/** The part of AsyncStorage that is used. */
export interface OutboxStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

function readUnsent(stored: string | null): Unsent | undefined {
  try {
    return unsentSchema.parse(JSON.parse(stored ?? ''));
  } catch {
    // Left where it is, as another version of the app may have written it.
    return undefined;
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
    this.prefix = `${EVERY_OUTBOX}${accountId}:`;
    this.inTurn(() => this.load());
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
      await this.storage.multiRemove(await this.keys(this.prefix));
    });
  }

  /** A failed write that nobody awaits is let go: at worst a message is sent again, and the server knows it. */
  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.line.then(work);
    this.line = done.catch(() => undefined);
    return done;
  }

  /** Also clears out what nobody can reach: a refusal in a chat that is gone, or an account that never returned. */
  private async load(): Promise<void> {
    const own: Unsent[] = [];
    const abandoned: string[] = [];
    for (const [key, value] of await this.storage.multiGet(await this.keys(EVERY_OUTBOX))) {
      const message = readUnsent(value);
      if (!message) continue;
      const isOwn = key.startsWith(this.prefix);
      if ((!isOwn || message.failure) && isAbandoned(message.queuedAt)) abandoned.push(key);
      else if (isOwn) own.push(message);
    }
    this.show(own.sort((a, b) => a.queuedAt - b.queuedAt));
    await this.storage.multiRemove(abandoned);
  }

  private async keys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private save(message: Unsent): Promise<void> {
    return this.storage.setItem(this.prefix + message.clientId, JSON.stringify(message));
  }

  private show(unsent: Unsent[]): void {
    this.store.setState({ unsent });
  }
}

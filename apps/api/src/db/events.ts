import type { Point } from '@buddy/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Log } from '../lib/log';
import type { Database, Db } from './database';

const CHANNEL = 'buddy_events';

/** What one server process tells all of them, itself included. A payload holds under 8,000 bytes: send ids. */
export type ServerEvent =
  | { type: 'signed-out'; signInId: string }
  /** The account was suspended or deleted. */
  | { type: 'account-closed'; userId: string }
  | { type: 'changed'; topic: 'requests' | 'notices'; userIds: string[] }
  /** A notice at this place was posted, changed or removed. */
  | { type: 'notices-near'; point: Point }
  | { type: 'message'; messageId: string; userIds: string[] }
  | { type: 'read'; conversationId: string; readerId: string; upTo: number; userIds: string[] }
  /** Never sent: this process lost its connection, and may have missed any of the others. */
  | { type: 'gap' };

type Subscriber = (event: ServerEvent) => void | Promise<void>;

export interface Events {
  /** Gives back the function that unsubscribes. */
  subscribe(subscriber: Subscriber): () => void;
}

/** Publishes from within a statement, for an event whose JSON only the database can put together. */
export function notification(event: SQL | string): SQL {
  return sql`pg_notify(${CHANNEL}, ${event}::text)`;
}

/** Delivered when `tx` commits, and not at all if it rolls back. */
export async function publish(tx: Db, event: ServerEvent): Promise<void> {
  await tx.execute(sql`select ${notification(JSON.stringify(event))}`);
}

export async function listenForEvents(database: Database, log: Log): Promise<Events> {
  const subscribers = new Set<Subscriber>();
  const deliver = (event: ServerEvent): void => {
    for (const subscriber of subscribers) {
      Promise.resolve(event)
        .then(subscriber)
        .catch((err: unknown) => log.error({ err, event: event.type }, 'An event could not be handled'));
    }
  };
  await database.listen(
    CHANNEL,
    (payload) => deliver(JSON.parse(payload) as ServerEvent),
    () => deliver({ type: 'gap' }),
  );
  return {
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => void subscribers.delete(subscriber);
    },
  };
}

import type { Message } from '@buddy/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { Unsent } from './outbox';

const RUN_MS = 5 * 60_000;

/** One bubble of a chat: a stored message, or one that is still in the outbox. */
export interface ThreadLine {
  /** Stays the same when an unsent message is stored. */
  key: string;
  body: string;
  at: number;
  mine: boolean;
  read: boolean;
  unsent?: Unsent;
  startsDay: boolean;
  /** The last of a quick run of like messages, which carries the time and the state for them all. */
  endsRun: boolean;
}

type Line = Omit<ThreadLine, 'startsDay' | 'endsRun'>;

function runsInto(line: Line, newer: Line): boolean {
  const alike = line.mine === newer.mine && line.read === newer.read && !line.unsent && !newer.unsent;
  return alike && newer.at - line.at < RUN_MS && isSameDay(line.at, newer.at);
}

/** Newest first, as `history` is. */
export function layOutThread(history: Message[], unsent: Unsent[], accountId: string): ThreadLine[] {
  const stored = history.map(({ id, clientId, senderId, body, createdAt, readAt }): Line => {
    const mine = senderId === accountId;
    return {
      key: mine ? clientId : id,
      body,
      at: Date.parse(createdAt),
      mine,
      read: mine && readAt !== null,
    };
  });
  // A message whose acknowledgement was lost is in both places for a while.
  const keys = new Set(stored.map(({ key }) => key));
  const newestAt = stored[0]?.at ?? 0;
  const waiting = unsent
    .filter(({ clientId }) => !keys.has(clientId))
    .map((message): Line => {
      const at = Math.max(message.queuedAt, newestAt);
      return { key: message.clientId, body: message.body, at, mine: true, read: false, unsent: message };
    });

  return [...waiting.reverse(), ...stored].map((line, index, lines) => {
    const [newer, older] = [lines[index - 1], lines[index + 1]];
    return {
      ...line,
      startsDay: !older || !isSameDay(older.at, line.at),
      endsRun: !newer || !runsInto(line, newer),
    };
  });
}

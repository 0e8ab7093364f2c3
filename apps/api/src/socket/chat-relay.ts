import type { Message, ServerFrame } from '@buddy/core';
import type { ServerEvent } from '../db/events';
import type { Context } from '../services/context';
import { messagesById } from '../services/messages';
import type { Roster } from './roster';

type ChatEvent = Extract<ServerEvent, { type: 'message' | 'read' }>;

const MOST_AT_ONCE = 500;

function frameFor(event: ChatEvent, stored: Map<string, Message>): ServerFrame | undefined {
  if (event.type === 'read') {
    const { userIds, ...frame } = event;
    return frame;
  }
  const message = stored.get(event.messageId);
  return message && { type: 'message.new', message };
}

/** Passes messages and read marks on in commit order. Those that pile up behind one query share the next. */
export function createChatRelay(context: Context, roster: Roster): (event: ChatEvent) => Promise<void> {
  const waiting: ChatEvent[] = [];
  let draining = false;

  async function deliver(events: ChatEvent[]): Promise<void> {
    try {
      const ids = events.flatMap((event) => (event.type === 'message' ? [event.messageId] : []));
      const stored = ids.length > 0 ? await messagesById(context, ids) : new Map<string, Message>();
      for (const event of events) {
        const frame = frameFor(event, stored);
        if (frame) for (const peer of roster.of(event.userIds)) peer.send(frame);
      }
    } catch (err) {
      context.log.warn({ err }, 'Messages could not be passed on');
      roster.dismiss(roster.of(events.flatMap(({ userIds }) => userIds)), 'catchUp');
    }
  }

  return async (event) => {
    if (roster.of(event.userIds).length > 0) waiting.push(event);
    if (draining) return;
    draining = true;
    while (waiting.length > 0) await deliver(waiting.splice(0, MOST_AT_ONCE));
    draining = false;
  };
}

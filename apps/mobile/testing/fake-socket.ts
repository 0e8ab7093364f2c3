import { randomUUID } from 'crypto';
import { appFrameSchema, serverFrameSchema } from '@buddy/core';
import { anAccount, uuid } from './samples';

export const CHAT_ID = uuid(700);
export const FRIEND = { id: uuid(701), nickname: 'Ken' };

export const aMessage = (seq, changes = {}) => ({
  id: uuid(7000 + seq),
  conversationId: CHAT_ID,
  seq,
  senderId: FRIEND.id,
  body: `Message ${seq}`,
  clientId: randomUUID(),
  createdAt: new Date().toISOString(),
  readAt: null,
  ...changes,
});

export const aChat = (changes = {}) => ({
  id: CHAT_ID,
  owner: FRIEND,
  dog: null,
  lastMessage: aMessage(1),
  lastMessageAt: new Date().toISOString(),
  unread: 0,
  ...changes,
});

/**
 * Puts a socket that echoes acknowledgements in WebSocket's place. `answer` may give another frame in reply, or
 * null for silence. Frames in both directions must fit the contract.
 */
export function fakeSocket(answer = () => undefined) {
  const server = {
    sockets: [],
    received: [],
    stored: [],
    push: (frame) => server.sockets.at(-1).hear(frame),
  };

  function echo(frame) {
    if (frame.type === 'auth') return { type: 'ready' };
    if (frame.type === 'ping') return { type: 'pong' };
    if (frame.type !== 'message.send') return null;
    const { type, ...sent } = frame;
    const message = aMessage(100 + server.stored.length, { ...sent, senderId: anAccount().id });
    server.stored.push(message);
    return { type: 'message.ack', clientId: sent.clientId, message };
  }

  global.WebSocket = class {
    constructor(url) {
      this.url = url;
      server.sockets.push(this);
      Promise.resolve().then(() => this.closed || this.onopen());
    }
    send(text) {
      const frame = appFrameSchema.parse(JSON.parse(text));
      server.received.push(frame);
      const chosen = answer(frame);
      const reply = chosen === undefined ? echo(frame) : chosen;
      if (reply) Promise.resolve().then(() => this.hear(reply));
    }
    hear(frame) {
      if (!this.closed) this.onmessage({ data: JSON.stringify(serverFrameSchema.parse(frame)) });
    }
    close(code = 1006) {
      if (this.closed) return;
      this.closed = true;
      this.onclose({ code });
    }
  };
  return server;
}

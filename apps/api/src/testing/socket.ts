import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { requestsApi, serverFrameSchema, SOCKET_PATH, type ServerFrame } from '@buddy/core';
import WebSocket from 'ws';
import type { Client } from './client';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

/** A socket that has not signed in yet. Every frame that it receives is checked against the contract. */
export async function openSocket(url: string) {
  const socket = new WebSocket(new URL(SOCKET_PATH, url)).setMaxListeners(0);
  const frames: ServerFrame[] = [];
  const taken = new Set<ServerFrame>();
  socket.on('message', (data) => frames.push(serverFrameSchema.parse(JSON.parse(String(data)))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  /** The earliest frame of these types that has not been taken yet. */
  async function next<Type extends ServerFrame['type']>(...types: Type[]) {
    for (;;) {
      const frame = frames.find((each) => types.includes(each.type as Type) && !taken.has(each));
      if (frame) {
        taken.add(frame);
        return frame as FrameOf<Type>;
      }
      if (socket.readyState === socket.CLOSED) throw new Error(`Closed while waiting for ${types}`);
      await Promise.race([once(socket, 'message'), closed]);
    }
  }

  const send = (frame: unknown) => socket.send(JSON.stringify(frame));
  return {
    socket,
    frames,
    /** Resolves to the close code. */
    closed,
    next,
    send,
    /** Sends a message, and gives the acknowledgement or the refusal. */
    say(conversationId: string, body: string, clientId: string = randomUUID()) {
      send({ type: 'message.send', conversationId, clientId, body });
      return next('message.ack', 'refused');
    },
    /** Resolves once every frame sent so far has been dealt with. */
    async settle() {
      send({ type: 'ping' });
      await next('pong');
    },
  };
}

export async function connect(url: string, { token }: { token: string }) {
  const link = await openSocket(url);
  link.send({ type: 'auth', token });
  await link.next('ready');
  return link;
}

type DogOwner = Pick<Client, 'call'> & { dog: { id: string } };

export function sayHello(from: DogOwner, to: DogOwner, message = 'Hi!') {
  return from.call(requestsApi.send, { body: { fromDogId: from.dog.id, toDogId: to.dog.id, message } });
}

/** Gives the id of the new chat, whose first message is "Hi!" from `from`. */
export async function befriend(from: DogOwner, to: DogOwner) {
  const { id } = await sayHello(from, to);
  return (await to.call(requestsApi.accept, { params: { id } })).conversationId!;
}

import { appFrameSchema, clientIdSchema, isRejection, SOCKET_LIMITS, type AppFrame } from '@buddy/core';
import { z } from 'zod';
import { toRefusal } from '../http/failures';
import { Refusal } from '../lib/refusal';
import { signInAgain } from '../services/accounts';
import type { Context } from '../services/context';
import { markRead } from '../services/mark-read';
import { sendMessage } from '../services/send-message';
import { createFrameBudget } from './frame-budget';
import type { Peer } from './peer';
import type { Roster } from './roster';

const namedFrameSchema = z.object({ clientId: clientIdSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Gives the function that takes a socket's frames. It answers them one at a time, and never rejects. */
export function answerFrames(context: Context, roster: Roster, peer: Peer): (text: string) => Promise<void> {
  const spendFrame = createFrameBudget(context.clock);
  let line = Promise.resolve();
  let waiting = 0;

  async function act(frame: AppFrame): Promise<void> {
    const { viewer } = peer;
    if (!viewer) {
      if (frame.type !== 'auth') throw signInAgain();
      await roster.admit(context, peer, frame.token);
      return peer.send({ type: 'ready' });
    }
    switch (frame.type) {
      case 'auth':
        throw new Refusal('invalid_input', 'This socket is already signed in.');
      case 'ping':
        return peer.send({ type: 'pong' });
      case 'read':
        return markRead(context, viewer, frame);
      case 'message.send': {
        const message = await sendMessage(context, viewer, frame);
        return peer.send({ type: 'message.ack', clientId: frame.clientId, message });
      }
    }
  }

  function refuse(json: unknown, error: unknown): void {
    const { status, code, message } = toRefusal(error);
    if (status >= 500) context.log.error({ err: error }, 'A frame failed');
    const clientId = namedFrameSchema.safeParse(json).data?.clientId ?? null;
    peer.send({ type: 'refused', clientId, code, message });
    if (isRejection(code)) peer.close('signInEnded');
    else if (!peer.viewer) peer.close(status >= 500 || code === 'too_often' ? 'catchUp' : 'signInEnded');
  }

  async function answer(json: unknown): Promise<void> {
    try {
      if (json === undefined) throw new Refusal('invalid_input', 'A frame must be JSON.');
      if (peer.staysOpen()) await act(appFrameSchema.parse(json));
    } catch (error) {
      refuse(json, error);
    }
    waiting--;
  }

  return async (text) => {
    const json = parseJson(text);
    if (waiting >= SOCKET_LIMITS.burstFrames || !spendFrame()) {
      return refuse(json, new Refusal('too_often', 'Too many frames. Wait a moment, then send again.'));
    }
    waiting++;
    return (line = line.then(() => answer(json)));
  };
}

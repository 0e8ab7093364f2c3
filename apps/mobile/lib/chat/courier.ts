import type { ErrorCode } from '@buddy/core';
import type { ChatLink } from './link';
import type { Outbox } from './outbox';

const PAUSE_MS = 1000;

/** Refusals that say nothing about the message itself. */
const PASSING: ErrorCode[] = ['too_often', 'unavailable', 'unauthorized'];

/** Sends the outbox over the link, one message at a time so that none can overtake. Gives back the way to stop. */
export function startCourier(link: ChatLink, outbox: Outbox): () => void {
  let inFlight: string | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function sendNext(): void {
    const next = outbox.unsent.find(({ failure }) => !failure);
    if (!next || inFlight || !link.ready) return;
    const { clientId, conversationId, body } = next;
    inFlight = clientId;
    link.send({ type: 'message.send', clientId, conversationId, body });
  }

  function carryOn(): void {
    clearTimeout(pause);
    inFlight = undefined;
    sendNext();
  }

  const stopWatching = outbox.store.subscribe(sendNext);
  const stopListening = link.subscribe((event) => {
    if (event.type === 'ready') return carryOn();
    if (!inFlight || !('clientId' in event) || event.clientId !== inFlight) return;

    if (event.type === 'message.ack') outbox.remove(inFlight);
    else if (PASSING.includes(event.code)) return void (pause = setTimeout(carryOn, PAUSE_MS));
    else outbox.mark(inFlight, { code: event.code, message: event.message });
    carryOn();
  });

  return () => {
    clearTimeout(pause);
    stopWatching();
    stopListening();
  };
}

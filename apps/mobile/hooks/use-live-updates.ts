import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { startCourier } from '@/lib/chat/courier';
import { followLink } from '@/lib/chat/live-cache';
import { serverLink } from '@/lib/chat/server-link';
import { localPush } from '@/lib/push/local-push';
import { outboxOf } from '@/stores/outbox';
import { useAccount } from './use-account';
import { useAlerts } from './use-alerts';

function connectIfOnline(): void {
  if (onlineManager.isOnline()) serverLink.connect();
  else serverLink.disconnect();
}

/** Mounted once while signed in: holds the socket open, sends the outbox, and keeps the cache and alerts live. */
export function useLiveUpdates(): void {
  const client = useQueryClient();
  const accountId = useAccount().id;
  useAlerts(localPush);

  useEffect(() => {
    const stops = [
      // Before the courier, so that a message is in its chat by the time it leaves the outbox.
      followLink(serverLink, client, accountId, localPush.emit),
      startCourier(serverLink, outboxOf(accountId)),
      onlineManager.subscribe(connectIfOnline),
      focusManager.subscribe((inFront) => inFront && connectIfOnline()),
    ];
    connectIfOnline();
    return () => {
      for (const stop of stops) stop();
      serverLink.disconnect();
    };
  }, [client, accountId]);
}

import { useSyncExternalStore } from 'react';
import { serverLink } from '@/lib/chat/server-link';

const subscribe = (onChange: () => void): (() => void) => serverLink.subscribe(onChange);

/** Whether the socket is open and signed in. */
export function useLinkReady(): boolean {
  return useSyncExternalStore(subscribe, () => serverLink.ready);
}

import { useEffect } from 'react';
import { HANDOVER_EVENT, type ConsoleSignal, type Handover } from '@/lib/moderation/handover';
import { usePreferences } from '@/stores/preferences';
import { borrowToken, useSession } from '@/stores/session';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (signal: ConsoleSignal) => void };
  }
}

function receive(event: Event): void {
  const { token, theme, language } = (event as CustomEvent<Handover>).detail;
  usePreferences.setState({ theme, language });
  borrowToken(token);
}

/** In a web view: asks the phone for its sign-in, and says whether the page holds it. */
export function useLentSession(): boolean {
  const { token, ending } = useSession();
  useEffect(() => {
    window.addEventListener(HANDOVER_EVENT, receive);
    window.ReactNativeWebView?.postMessage(ending ? 'refused' : 'ready');
    return () => window.removeEventListener(HANDOVER_EVENT, receive);
  }, [ending]);
  return token !== null;
}

// How a phone lends its sign-in to the console's page, which it shows in a web view.
import { SERVER_URL } from '@/lib/api/server-url';
import type { Language } from '@/lib/i18n';
import type { Scheme } from '@/theme/tokens';

export const CONSOLE_URL = `${SERVER_URL}/app/moderation/embedded`;
export const HANDOVER_EVENT = 'buddy-handover';

/** From the page: it is listening for a handover, or the server has refused the token. */
export type ConsoleSignal = 'ready' | 'refused';

export interface Handover {
  token: string;
  theme: Scheme;
  language: Language;
}

/** The script checks where it runs, since the web view could have moved on after the page asked for it. */
export function handoverScript(handover: Handover): string {
  const event = `new CustomEvent(${JSON.stringify(HANDOVER_EVENT)}, ${JSON.stringify({ detail: handover })})`;
  return `if (location.href === ${JSON.stringify(CONSOLE_URL)}) dispatchEvent(${event}); true;`;
}

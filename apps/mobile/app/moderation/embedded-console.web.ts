import type { ComponentType } from 'react';
import { CONSOLE_URL } from '@/lib/moderation/handover';
import { EmbeddedConsoleScreen } from './EmbeddedConsoleScreen';

/** Takes the whole app's place at the address that a phone's web view opens. */
export const EmbeddedConsole: ComponentType | null =
  window.location.href === CONSOLE_URL ? EmbeddedConsoleScreen : null;

import type { ComponentType } from 'react';

/** Only the web build is ever opened inside a web view. */
export const EmbeddedConsole: ComponentType | null = null;

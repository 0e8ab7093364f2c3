import type { Language } from '@/lib/i18n';

/** Phones have no page whose language could be set. */
export function announceLanguage(_language: Language): void {}

import type { Language } from '@/lib/i18n';

/** Screen readers and the choice of Japanese glyphs both follow the page's language. */
export function announceLanguage(language: Language): void {
  document.documentElement.lang = language;
}

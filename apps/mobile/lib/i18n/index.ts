import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { describeIssue } from './describe-issue';
import * as en from './en';
import * as ja from './ja';

export const resources = { en: { translation: { ...en } }, ja: { translation: { ...ja } } };
export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) => languageCode);
  return codes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}

export function currentLanguage(): Language {
  return i18next.language === 'ja' ? 'ja' : 'en';
}

void i18next.use(initReactI18next).init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});

// `jitless` keeps zod from calling eval, which the web app's content security policy forbids.
z.config({ customError: describeIssue, jitless: true });

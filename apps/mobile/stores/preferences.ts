import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Language } from '@/lib/i18n';
import type { Scheme } from '@/theme/tokens';
import { savedAs } from './saved';

export interface Preferences {
  theme: Scheme | 'system';
  language: Language | 'system';
}

/** These belong to the device, and outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'system' }), savedAs('preferences')),
);

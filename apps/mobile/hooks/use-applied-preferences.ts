import { changeLanguage } from 'i18next';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { applyAppearance } from '@/lib/device/appearance';
import { announceLanguage } from '@/lib/device/page-language';
import { deviceLanguage } from '@/lib/i18n';
import { usePreferences } from '@/stores/preferences';
import type { Scheme } from '@/theme/tokens';

/** Puts the chosen language and theme into effect, and returns the scheme to draw in. */
export function useAppliedPreferences(): Scheme {
  const { theme, language } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useLayoutEffect(() => applyAppearance(theme), [theme]);
  useLayoutEffect(() => {
    const chosen = language === 'system' ? deviceLanguage() : language;
    void changeLanguage(chosen);
    announceLanguage(chosen);
  }, [language]);

  return theme === 'system' ? systemScheme : theme;
}

import type { Theme } from '@react-navigation/native';
import { configureFonts, type ProviderProps } from 'react-native-paper';
import { palettes, type Scheme } from './tokens';

const SYSTEM_FONT = 'System';

/** Not built on Paper's own themes: importing them bundles every component, and lets its purple through. */
function paperTheme(scheme: Scheme): ProviderProps['theme'] {
  const { accent, accentSoft, onAccent, page, card, fill, text, secondary, ...rest } = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: configureFonts({
      config: { fontFamily: SYSTEM_FONT, letterSpacing: 0 },
    }),
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentSoft,
      onPrimaryContainer: accent,
      secondary: accent,
      secondaryContainer: accentSoft,
      onSecondaryContainer: accent,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: fill,
      onSurfaceVariant: secondary,
      inverseSurface: text,
      inverseOnSurface: page,
      inversePrimary: palettes[scheme === 'dark' ? 'light' : 'dark'].accent,
      outline: rest.outline,
      outlineVariant: rest.separator,
      error: rest.danger,
      onError: onAccent,
      backdrop: rest.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

function navigationTheme(scheme: Scheme): Theme {
  const { accent, page, card, text, separator, danger } = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: {
      regular: { fontFamily: SYSTEM_FONT, fontWeight: '400' },
      medium: { fontFamily: SYSTEM_FONT, fontWeight: '500' },
      bold: { fontFamily: SYSTEM_FONT, fontWeight: '600' },
      heavy: { fontFamily: SYSTEM_FONT, fontWeight: '700' },
    },
    colors: { primary: accent, background: page, card, text, border: separator, notification: danger },
  };
}

export const paperThemes = { light: paperTheme('light'), dark: paperTheme('dark') };
export const navigationThemes = { light: navigationTheme('light'), dark: navigationTheme('dark') };

import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BROWSER_TEXT_SCALE } from './text-scale';
import { palettes, sizes, type Palette, type Scheme } from './tokens';

export function useScheme(): Scheme {
  return useTheme().dark ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** The width that the app occupies: the window, or the centred column on a wide one. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.column);
}

/** True when text is so large for this screen that side-by-side layouts should stack. */
export function useCramped(): boolean {
  const { fontScale } = useWindowDimensions();
  return useColumnWidth() / (fontScale * BROWSER_TEXT_SCALE) < 270;
}

import type { TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from './text-scale';

const light = {
  page: '#f2f2f7',
  card: '#ffffff',
  fill: '#e9e9ee',
  separator: '#d1d1d6',
  outline: '#8a8a8e',
  text: '#000000',
  secondary: '#636366',
  accent: '#0066d6',
  accentSoft: '#e8f1fd',
  onAccent: '#ffffff',
  success: '#1b7334',
  successSoft: '#e4f5e9',
  caution: '#9a4d00',
  cautionSoft: '#fff1dc',
  danger: '#c9000f',
  dangerSoft: '#fdeaea',
  backdrop: 'rgba(0,0,0,0.4)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#000000',
  card: '#1c1c1e',
  fill: '#2c2c2e',
  separator: '#38383a',
  outline: '#7c7c80',
  text: '#ffffff',
  secondary: '#aeaeb2',
  accent: '#4da3ff',
  accentSoft: '#10263f',
  onAccent: '#001833',
  success: '#30d158',
  successSoft: '#0f2a17',
  caution: '#ffb340',
  cautionSoft: '#33230a',
  danger: '#ff6961',
  dangerSoft: '#381312',
  backdrop: 'rgba(0,0,0,0.65)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** For what is drawn over a photo, which is the same in both schemes. */
export const overPhoto = { text: '#ffffff', scrim: 'rgba(0,0,0,0.6)', stage: '#000000' } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corners = { row: 12, card: 16, sheet: 24, pill: 999 } as const;
export const sizes = { target: 44, button: 50, column: 520 } as const;
export const cardShadow = '0 2px 8px rgba(0,0,0,0.06)';

function font(size: number, line: number, fontWeight: TextStyle['fontWeight'] = '400'): TextStyle {
  return { fontSize: size * BROWSER_TEXT_SCALE, lineHeight: line * BROWSER_TEXT_SCALE, fontWeight };
}

export const fonts = {
  largeTitle: { ...font(34, 41, '700'), letterSpacing: -0.6 },
  title: { ...font(22, 28, '700'), letterSpacing: -0.4 },
  headline: font(17, 22, '600'),
  body: font(17, 23),
  subhead: font(15, 20),
  subheadStrong: font(15, 20, '600'),
  footnote: font(13, 18),
  footnoteStrong: font(13, 18, '600'),
  section: { ...font(12, 16, '600'), letterSpacing: 0.5, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

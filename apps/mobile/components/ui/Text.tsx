import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePalette } from '@/theme/styles';
import { fonts, type Palette } from '@/theme/tokens';

export type Tone = keyof Pick<
  Palette,
  'text' | 'secondary' | 'accent' | 'onAccent' | 'success' | 'caution' | 'danger'
>;

interface Props extends TextProps {
  variant?: keyof typeof fonts;
  tone?: Tone;
  centered?: boolean;
}

const variants = StyleSheet.create(fonts);
const styles = StyleSheet.create({
  // Without this a browser will not break a long word that sits in a row.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      lineBreakStrategyIOS="standard"
      {...rest}
      style={[styles.text, variants[variant], { color }, centered && styles.centered, style]}
    />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { usePalette } from '@/theme/styles';
import { corners, sizes, space, type Palette } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentSoft', tone: 'accent' },
  destructive: { fill: 'dangerSoft', tone: 'danger' },
  plain: { fill: null, tone: 'accent' },
} as const satisfies Record<string, { fill: keyof Palette | null; tone: Tone }>;

interface Props {
  label: string;
  onPress?: () => void;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, kind = 'primary', icon, busy, disabled, ...rest }: Props): ReactElement {
  const { onPress, compact, style } = rest;
  const colors = usePalette();
  const { fill } = LOOKS[kind];
  const tone = disabled ? 'secondary' : LOOKS[kind].tone;
  return (
    <Touchable
      aria-label={rest['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[disabled ? 'fill' : fill] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size={18} color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text variant={compact ? 'subheadStrong' : 'headline'} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.row,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const SOFT_FILLS = {
  secondary: 'fill',
  accent: 'accentSoft',
  success: 'successSoft',
  caution: 'cautionSoft',
  danger: 'dangerSoft',
} as const;
export type SoftTone = keyof typeof SOFT_FILLS;

interface Props {
  label: string;
  tone?: SoftTone;
  icon?: IconName;
  large?: boolean;
}

/** A tag or status that is only read. `Chip` is the one that is pressed. */
export function Pill({ label, tone = 'secondary', icon, large }: Props): ReactElement {
  const backgroundColor = usePalette()[SOFT_FILLS[tone]];
  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor }]}>
      {icon && <Icon name={icon} size={large ? 16 : 14} tone={tone} />}
      <Text
        variant={large ? 'subhead' : 'footnote'}
        tone={tone === 'secondary' ? 'text' : tone}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** Lays pills or chips out in wrapping lines. */
export function Wrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corners.card,
  },
  large: { paddingHorizontal: space.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});

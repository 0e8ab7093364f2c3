import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/theme/styles';
import { corners } from '@/theme/tokens';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The pulsing outline of content that is on its way, drawn with `Bone`s. */
export function Skeleton({ label, style, children }: Props): ReactElement {
  const still = useReducedMotion();
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, !still && PULSE]}>
      {children}
    </Animated.View>
  );
}

export function Bone({ width, height = 14 }: { width: DimensionValue; height?: number }): ReactElement {
  return <View style={{ width, height, borderRadius: corners.row, backgroundColor: usePalette().fill }} />;
}

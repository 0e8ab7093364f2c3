import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/theme/styles';

/** Its tip is at the middle of the bottom edge. */
export const PIN_SIZE = { width: 44, height: 48 } as const;

export function PinShape(): ReactElement {
  const colors = usePalette();
  return (
    <Svg {...PIN_SIZE}>
      <Path
        d="M22 47C18 38 6 30 6 18a16 16 0 0 1 32 0c0 12-12 20-16 29z"
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={18} r={6} fill={colors.card} />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/styles';

const HOUSE = 'M-8 7V-1l8-7 8 7v8h-5V1h-6v6z';
const HOUSES = ['136 44', '164 40', '150 74', '66 44', '92 74', '20 62', '210 42', '234 74', '280 52'];
const IN_THE_SQUARE = 3;

/** A few homes sharing one square of the grid, which is all that is kept of any of them. */
export function HomeSquareArt(): ReactElement {
  const colors = usePalette();
  return (
    <Svg width="100%" height={112} viewBox="0 0 300 116">
      <Path
        d="M0 22h300M0 94h300M42 0v116M114 0v116M186 0v116M258 0v116"
        stroke={colors.separator}
        strokeDasharray="3 4"
      />
      <Rect
        x={114}
        y={22}
        width={72}
        height={72}
        rx={8}
        fill={colors.accentSoft}
        stroke={colors.accent}
        strokeWidth={2}
      />
      {HOUSES.map((at, index) => (
        <G key={at} transform={`translate(${at})`}>
          <Path d={HOUSE} fill={index < IN_THE_SQUARE ? colors.accent : colors.separator} />
        </G>
      ))}
    </Svg>
  );
}

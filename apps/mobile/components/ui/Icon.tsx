import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '@/theme/styles';
import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** In place of a tone, for an icon over a photo. */
  color?: string;
}

/** Always decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'secondary', color }: Props): ReactElement {
  const colors = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}

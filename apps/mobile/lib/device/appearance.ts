import { Appearance } from 'react-native';
import type { Scheme } from '@/theme/tokens';

/** Makes the system's own alerts, pickers and keyboard follow the chosen theme. */
export function applyAppearance(choice: Scheme | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

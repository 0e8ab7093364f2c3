import type { Scheme } from '@/theme/tokens';

/** Makes the browser's own scroll bars and pickers follow the chosen theme. */
export function applyAppearance(choice: Scheme | 'system'): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}

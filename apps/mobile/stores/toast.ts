import { create } from 'zustand';
import { onSessionEnd } from './session';

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>()(() => ({ toast: null }));

export function showToast(text: string, action?: Toast['action']): void {
  useToast.setState({ toast: { text, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

// A toast can name a friend, and lead to their chat.
onSessionEnd(hideToast);

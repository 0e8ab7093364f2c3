import { createStore } from 'zustand';
import type { Question } from './question';

export const openQuestion = createStore<(Question & { answer: (confirmed: boolean) => void }) | null>(
  () => null,
);

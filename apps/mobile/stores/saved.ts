import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

const restorations: Promise<void>[] = [];

/** Options for zustand's `persist`. The app's first screen waits until every such store has been read. */
export function savedAs<State, Saved = State>(name: string): PersistOptions<State, Saved> {
  let restored: () => void;
  restorations.push(new Promise((resolve) => (restored = resolve)));
  return {
    name,
    // Raising this without a `migrate` would drop what every owner has stored.
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => restored(),
  };
}

export async function storesRestored(): Promise<void> {
  await Promise.all(restorations);
}

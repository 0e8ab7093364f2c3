import * as Haptics from 'expo-haptics';

/** A light tick for a changed choice. */
export function tick(): void {
  void Haptics.selectionAsync();
}

import type { View } from 'react-native';
import type { Pixel } from './camera';

/** A phone has no wheel. Gives back the function that stops listening. */
export function listenToWheel(_view: View, _onZoom: (levels: number, focus: Pixel) => void): () => void {
  return () => undefined;
}

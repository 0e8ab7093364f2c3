import type { Place } from '@buddy/core';
import { pixelOf, type Camera, type Pixel, type Size } from './camera';

export interface Label extends Pixel {
  place: Place;
  halfWidth: number;
}

export const LABEL_FONT_SIZE = 12;
const LETTER_WIDTH = LABEL_FONT_SIZE * 0.58;
const GAP = { x: 10, y: 28 };

/** The places in view whose names fit. Of two that collide, the earlier stays. */
export function layOutLabels(places: Place[], camera: Camera, size: Size): Label[] {
  const labels: Label[] = [];
  for (const place of places) {
    const { x, y } = pixelOf(place, camera, size);
    const halfWidth = (place.name.length * LETTER_WIDTH) / 2;
    const inView = x > -halfWidth && x < size.width + halfWidth && y > -GAP.y && y < size.height + GAP.y;
    const collides = (other: Label): boolean =>
      Math.abs(other.y - y) < GAP.y && Math.abs(other.x - x) < other.halfWidth + halfWidth + GAP.x;
    if (inView && !labels.some(collides)) labels.push({ place, x, y, halfWidth });
  }
  return labels;
}

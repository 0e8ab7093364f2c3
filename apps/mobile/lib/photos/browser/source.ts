import type { Size } from '../picture';

/** Decoded pixels, as a worker holds them between tries. */
export interface Source {
  /** The whole picture's upright size, even if fewer pixels were decoded. */
  size: Size;
  /** Draws the picture upright, filling `size`. */
  paint(context: OffscreenCanvasRenderingContext2D, size: Size): void;
  close(): void;
}

export function bitmapSource(bitmap: ImageBitmap): Source {
  return {
    size: { width: bitmap.width, height: bitmap.height },
    paint: (context, { width, height }) => context.drawImage(bitmap, 0, 0, width, height),
    close: () => bitmap.close(),
  };
}

/** In main memory: the pixels are read back at once, so a trip to the GPU would only cost time. */
export function blankCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No memory for a canvas of ${width} × ${height}`);
  context.imageSmoothingQuality = 'high';
  return context;
}

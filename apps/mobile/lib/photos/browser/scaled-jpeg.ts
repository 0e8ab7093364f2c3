import type { Bytes } from '@buddy/core/bytes';
import { jpegSegments, MARKER } from '@buddy/core/jpeg';
import type { Size } from '../picture';
import { jpegStrips, type Strip } from './jpeg-strips';
import { jpegOrientation, uprightSize } from './orientation';
import { blankCanvas, type Source } from './source';

const MOST_STRIPS = 8;

async function decodeAt(jpeg: Bytes, { width, height }: Size): Promise<VideoFrame> {
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: jpeg,
    transfer: [jpeg.buffer],
    desiredWidth: width,
    desiredHeight: height,
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

async function decodeStrips(
  strips: Strip[],
  size: Size,
  scaled: (length: number) => number,
): Promise<ImageBitmap> {
  const context = blankCanvas(size);
  await Promise.all(
    strips.map(async ({ jpeg, top, height }) => {
      const frame = await decodeAt(jpeg, { width: size.width, height: scaled(height) });
      context.drawImage(frame, 0, scaled(top), size.width, scaled(height));
      frame.close();
    }),
  );
  return context.canvas.transferToImageBitmap();
}

/** Decodes a large JPEG at `eighths` / 8 of its size, on several cores where the file allows. */
export async function decodeScaledJpeg(bytes: Bytes, stored: Size, eighths: number): Promise<Source> {
  const segments = jpegSegments(bytes);
  const orientation = jpegOrientation(bytes, segments);
  // Browsers differ on whether a frame is turned, so its EXIF becomes a comment and we turn it ourselves.
  for (const { marker, start } of segments) if (marker === MARKER.exif) bytes[start + 1] = MARKER.comment;

  const scaled = (length: number): number => Math.ceil((length * eighths) / 8);
  const size = { width: scaled(stored.width), height: scaled(stored.height) };
  const strips = jpegStrips(bytes, segments, stored, Math.min(navigator.hardwareConcurrency, MOST_STRIPS));
  const image = await (strips.length > 1 ? decodeStrips(strips, size, scaled) : decodeAt(bytes, size));

  return {
    size: uprightSize(stored, orientation),
    paint(context, target) {
      // Less than a halving is left to do, so mipmaps would only cost time and sharpness.
      context.imageSmoothingQuality = 'low';
      context.scale(target.width, target.height);
      context.transform(...orientation);
      context.drawImage(image, 0, 0, 1, 1);
    },
    close: () => image.close(),
  };
}

import sharp, { type Sharp } from 'sharp';
import { ssim } from 'ssim.js';

const SAMPLE_EDGE = 48;

function sample(picture: Buffer | string): Promise<Buffer> {
  return sharp(picture, { limitInputPixels: false })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .resize(SAMPLE_EDGE, SAMPLE_EDGE, { fit: 'fill', fastShrinkOnLoad: false })
    .raw({ depth: 'uchar' })
    .toBuffer();
}

/**
 * The mean difference per channel, from 0 to 255, between two pictures as libvips shows them: upright, on white
 * and in sRGB. Compression costs 1 or 2. A wrong turn, background or colour space costs much more.
 */
export async function difference(one: Buffer | string, other: Buffer | string): Promise<number> {
  const [first, second] = await Promise.all([sample(one), sample(other)]);
  return first.reduce((sum, value, index) => sum + Math.abs(value - (second[index] ?? 0)), 0) / first.length;
}

async function rgba(picture: Sharp): Promise<ImageData> {
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data: new Uint8ClampedArray(data), width: info.width, height: info.height, colorSpace: 'srgb' };
}

/** SSIM against a Lanczos resize. By default it would shrink both first, which hides what resizing did. */
export async function similarity(jpeg: Buffer, original: Buffer | string): Promise<number> {
  const result = await rgba(sharp(jpeg));
  const lanczos = { fit: 'fill', kernel: 'lanczos3', fastShrinkOnLoad: false } as const;
  const reference = await rgba(sharp(original).resize(result.width, result.height, lanczos));
  return ssim(reference, result, { downsample: false }).mssim;
}

import sharp from 'sharp';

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

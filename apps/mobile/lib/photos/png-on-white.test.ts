import fc from 'fast-check';
import sharp from 'sharp';
import { pngOnWhite } from './png-on-white';

const picture = (pixels, width, channels = 4) =>
  sharp(pixels, { raw: { width, height: pixels.length / width / channels, channels } });
const whiten = async (png) => pngOnWhite(new Uint8Array(await png.toBuffer()));
const coloursOf = (image) => image.toColourspace('srgb').removeAlpha().raw().toBuffer();

/** Slopes with some noise, so that the encoder uses each of its filters. */
function pixelsOf(width, height, noise) {
  return Buffer.from(
    Array.from({ length: width * height * 4 }, (_, at) => {
      const [x, y] = [(at >> 2) % width, Math.floor(at / 4 / width)];
      const slope = [x * 7, y * 5, x * y, x * 9 + y * 9][(at + (y >> 2)) % 4];
      return slope + noise[at % noise.length];
    }),
  );
}

test('any picture with transparency, at 8 or 16 bits, comes out as libvips puts it on white', async () => {
  const edge = fc.integer({ min: 1, max: 150 });
  const noise = fc.array(fc.nat(40), { minLength: 1, maxLength: 97, size: 'max' });
  const depth = fc.constantFrom('srgb', 'rgb16');
  const property = fc.asyncProperty(edge, edge, noise, depth, async (width, height, offsets, colourspace) => {
    const pixels = pixelsOf(width, height, offsets);
    const png = picture(pixels, width).toColourspace(colourspace).png({ adaptiveFiltering: true });
    const result = await whiten(png);

    const wanted = await coloursOf(picture(pixels, width).flatten({ background: 'white' }));
    const got = await coloursOf(sharp(result));
    expect(got).toHaveLength(wanted.length);
    expect(got.findIndex((value, at) => Math.abs(value - wanted[at]) > 1)).toBe(-1);
    expect(await pngOnWhite(result)).toBeNull();
  });
  await fc.assert(property, { seed: 4, numRuns: 25 });
});

test('the colour profile is kept', async () => {
  const png = picture(pixelsOf(8, 8, [0]), 8)
    .withIccProfile('p3')
    .png();
  const { icc } = await sharp(await png.toBuffer()).metadata();
  expect((await sharp(await whiten(png)).metadata()).icc.equals(icc)).toBe(true);
});

test.each([3, 4])('an opaque picture of %i channels is left alone', async (channels) => {
  expect(await whiten(picture(Buffer.alloc(16 * channels, 255), 4, channels).png())).toBeNull();
});

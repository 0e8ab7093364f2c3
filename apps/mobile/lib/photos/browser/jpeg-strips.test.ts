import { jpegSegments } from '@buddy/core/jpeg';
import sharp from 'sharp';
import { cameraJpeg, noise, restartingJpeg } from '../../../../e2e/photos/pictures';
import { jpegStrips } from './jpeg-strips';

const SIZE = { width: 75, height: 1000 };
const cut = (jpeg) => jpegStrips(new Uint8Array(jpeg), jpegSegments(jpeg), SIZE, 4);
const pixels = (jpeg) => sharp(Buffer.from(jpeg)).raw().toBuffer();

test('each strip decodes by itself to its own band of the picture', async () => {
  const jpeg = await restartingJpeg(noise(SIZE.width, SIZE.height).greyscale().toColourspace('srgb'));
  const strips = cut(jpeg);
  expect(strips.map(({ top }) => top)).toEqual([0, 256, 512, 768]);
  const bands = await Promise.all(strips.map((strip) => pixels(strip.jpeg)));
  expect(Buffer.concat(bands).equals(await pixels(jpeg))).toBe(true);
});

test('a JPEG with no restart markers stays whole', async () => {
  expect(cut(await cameraJpeg(noise(SIZE.width, SIZE.height)))).toMatchObject([{ top: 0, height: 1000 }]);
});

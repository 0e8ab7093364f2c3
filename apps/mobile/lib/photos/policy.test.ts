import fc from 'fast-check';
import { jpegOf } from '@/testing/phone-photos';
import { fitToLimits } from './policy';

const edge = fc.integer({ min: 1, max: 12_000 });

test('any picture ends within the limits, at the best quality that fits, in a few tries', async () => {
  const property = fc.asyncProperty(
    edge,
    edge,
    fc.integer({ min: 1, max: 30 }),
    async (width, height, busyness) => {
      const bytesAt = (size, quality) => Math.round((size.width * size.height * quality * busyness) / 20);
      const toJpeg = jest.fn(async (size, quality) => jpegOf({ ...size, bytes: bytesAt(size, quality) }));
      const result = await fitToLimits({ size: { width, height }, toJpeg }, new AbortController().signal);

      expect(result.jpeg.length).toBeLessThanOrEqual(799_000);
      expect(toJpeg.mock.calls[0][1]).toBe(0.8);
      expect(toJpeg.mock.calls.length).toBeLessThanOrEqual(5);
      expect(result.quality).toBeGreaterThanOrEqual(0.5);
      if (result.quality < 0.8 && result.quality > 0.5)
        expect(bytesAt(result, result.quality + 0.05)).toBeGreaterThan(798_900);

      const fullEdge = Math.min(1600, Math.max(width, height));
      const longest = Math.max(result.width, result.height);
      if (longest !== fullEdge) {
        expect(longest).toBeLessThan(fullEdge);
        expect(bytesAt(toJpeg.mock.calls[0][0], 0.5)).toBeGreaterThan(798_900);
      }
      expect(Math.abs(result.width * height - result.height * width)).toBeLessThanOrEqual(
        Math.max(width, height),
      );
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 200 });
});

import { readFile } from 'node:fs/promises';
import { PHOTO_LIMITS } from '@buddy/core';
import sharp from 'sharp';
import { difference, similarity } from '../photos/likeness';
import { cameraJpeg, meadow, noise, restartingJpeg } from '../photos/pictures';
import { optimizeFiles } from '../photos/run-pipeline';
import { expectFaithful, WHEREABOUTS } from '../photos/testing/checks';
import { expect, test } from '../photos/testing/fixtures';

/** Half #c83c32 and half #28a05a, stored as Display P3 values. */
const HEIC = new URL('../photos/testing/display-p3.heic', import.meta.url);

const svg = (width, height, body) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`),
  );
const flat = (width, height) => sharp({ create: { width, height, channels: 3, background: '#4a7' } });

// The small one is decoded whole and the large one scaled, by different code.
for (const [width, height, wanted] of [
  [400, 300, [400, 300]],
  [2400, 1200, [1600, 800]],
]) {
  test(`all eight orientations of ${width}×${height} come out upright, without their GPS`, async ({
    optimize,
  }) => {
    const picture = await meadow(width, height);
    for (let orientation = 1; orientation <= 8; orientation++) {
      const original = await picture
        .clone()
        .withMetadata({ orientation })
        .withExifMerge(WHEREABOUTS)
        .jpeg()
        .toBuffer();
      expect(await sharp(original).metadata()).toMatchObject({ orientation, exif: expect.anything() });
      await expectFaithful(
        (await optimize(original)).jpeg,
        original,
        orientation > 4 ? wanted.toReversed() : wanted,
      );
    }
  });

  test(`every format and colour space of ${width}×${height} keeps its colours, whatever its name`, async ({
    optimize,
  }) => {
    const picture = await meadow(width, height);
    const kinds = {
      'progressive.JPG': (copy) => copy.jpeg({ progressive: true }),
      'grey.png': (copy) => copy.toColourspace('b-w').jpeg(),
      'display-p3.heic': (copy) => copy.withIccProfile('p3').jpeg(),
      '16-bit.jpg': (copy) => copy.toColourspace('rgb16').png({ compressionLevel: 1 }),
      'lossy-webp.PDF': (copy) => copy.webp({ effort: 0 }),
      'lossless-webp': (copy) => copy.webp({ lossless: true, effort: 0 }),
      'picture.gif': (copy) => copy.gif({ effort: 1 }),
      'picture.avif': (copy) => copy.avif({ effort: 0 }),
    };
    for (const [name, encode] of Object.entries(kinds)) {
      const original = await encode(picture.clone()).toBuffer();
      await test.step(name, async () =>
        expectFaithful((await optimize(original, name)).jpeg, original, wanted),
      );
    }
  });

  test(`CMYK of ${width}×${height} is neither inverted nor black`, async ({ optimize }) => {
    const picture = await meadow(width, height);
    const { jpeg } = await optimize(await picture.clone().toColourspace('cmyk').jpeg().toBuffer());
    // With no profile, inks have no one right colour. Inverted, they would be over 100 apart.
    expect(await difference(jpeg, await cameraJpeg(picture))).toBeLessThan(25);
  });
}

test('transparency becomes white', async ({ optimize }) => {
  const sticker = svg(200, 200, '<circle cx="100" cy="100" r="60" fill="#c33" opacity="0.6"/>');
  for (const format of ['png', 'webp', 'avif', 'gif']) {
    const { jpeg } = await optimize(await sticker.clone().toFormat(format).toBuffer());
    expect(Math.min(...(await sharp(jpeg).raw().toBuffer()).subarray(0, 3)), format).toBeGreaterThan(252);
  }
});

for (const way of ['a profile', 'a number']) {
  test(`a HEIC that names Display P3 by ${way} has true colours, and only then is the HEIC decoder fetched`, async ({
    optimize,
    page,
  }) => {
    const workers = [];
    page.on('worker', (worker) => workers.push(new URL(worker.url()).pathname));
    await optimize(await cameraJpeg(flat(64, 64)));
    expect(workers).toEqual(['/photo-worker']);

    const heic = await readFile(HEIC);
    if (way === 'a number') heic.write('nclx\0\x0c\0\x0d\0\x06\x80', heic.indexOf('colrprof') + 4, 'latin1');
    const { jpeg } = await optimize(heic);
    const drawn = svg(
      128,
      64,
      '<rect width="64" height="64" fill="#c83c32"/><rect x="64" width="64" height="64" fill="#28a05a"/>',
    );
    await expectFaithful(jpeg, await drawn.png().toBuffer(), [128, 64]);
    expect(workers).toEqual(['/photo-worker', '/heic-worker']);
    await expect.poll(() => page.workers().length).toBe(1);
  });
}

test('panoramas, 48 MP and tiny pictures keep their shape, and none is enlarged', async ({ optimize }) => {
  for (const [size, wanted] of [
    [
      [16000, 1500],
      [1600, 150],
    ],
    [
      [2, 9000],
      [1, 1600],
    ],
    [
      [8000, 6000],
      [1600, 1200],
    ],
    [
      [1601, 1599],
      [1600, 1598],
    ],
    [
      [1, 1],
      [1, 1],
    ],
  ]) {
    const original = await cameraJpeg(flat(...size), 90);
    await expectFaithful((await optimize(original)).jpeg, original, wanted);
  }
});

test('a JPEG that is decoded in strips has no seams', async ({ optimize }) => {
  for (const [width, height] of [
    [3264, 1224],
    [2001, 1499],
  ]) {
    const picture = await meadow(width, height);
    const whole = await optimize(await cameraJpeg(picture, 90));
    const inStrips = await optimize(await restartingJpeg(picture, 90));
    const [one, other] = await Promise.all(
      [whole, inStrips].map(({ jpeg }) => sharp(jpeg).greyscale().raw().toBuffer()),
    );
    const rowGaps = Array.from({ length: whole.photo.height }, (_, row) =>
      one
        .subarray(row * 1600, (row + 1) * 1600)
        .reduce((sum, value, x) => sum + Math.abs(value - other[row * 1600 + x]), 0),
    );
    expect(Math.max(...rowGaps) / 1600).toBeLessThan(2);
  }
});

test('a busy picture gives up quality first, and size only at quality 0.5', async ({ optimize }) => {
  const busy = await optimize(await cameraJpeg(noise(1600, 900), 95));
  expect(busy.photo).toMatchObject({ width: 1600, height: 900 });
  expect(busy.photo.quality).toBeLessThan(0.8);
  expect(busy.photo.quality).toBeGreaterThan(0.5);

  const busier = await optimize(await cameraJpeg(noise(1600, 1600), 95));
  expect(busier.photo.quality).toBe(0.5);
  expect(busier.photo.width).toBeLessThan(1600);
  for (const { jpeg } of [busy, busier]) expect(jpeg.length).toBeLessThan(PHOTO_LIMITS.bytes);
});

test('a certificate’s small print stays as sharp as a Lanczos resize makes it', async ({ optimize }) => {
  // A4 at 300 dots an inch, in 7-point type.
  const lines = Array.from(
    { length: 70 },
    (_, line) =>
      `<text x="100" y="${100 + line * 46}" font-size="29">${`Rabies, lot 48${line}-B, given 2026-04-18. `.repeat(4)}</text>`,
  );
  const original = await cameraJpeg(svg(2480, 3508, lines.join('')).flatten({ background: 'white' }), 92);
  const { jpeg, photo } = await optimize(original);
  expect(photo.height).toBe(1600);
  expect(await similarity(jpeg, original)).toBeGreaterThan(0.95);
});

test('each bad file is refused for its own cause, and spoils none picked with it', async ({ page, site }) => {
  const good = await cameraJpeg(await meadow(400, 300));
  const png = await (await meadow(400, 300)).png().toBuffer();
  const huge = Buffer.from(png);
  huge.writeUInt32BE(12_000, 16);
  huge.writeUInt32BE(10_001, 20);
  const heic = await readFile(HEIC);
  const cases = [
    [Buffer.alloc(0), { cause: 'empty' }],
    [Buffer.from('%PDF-1.7\n'), { cause: 'pdf' }],
    [Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom'), { cause: 'video' }],
    [Buffer.from('Dear diary'), { cause: 'unsupported' }],
    [good.subarray(0, good.length / 2), { cause: 'broken' }],
    [png.subarray(0, 200), { cause: 'undecodable' }],
    [heic.subarray(0, -40), { cause: 'undecodable' }],
    [huge, { cause: 'tooManyPixels', pixels: 120_012_000 }],
    [Buffer.concat([good], 30_000_001), { cause: 'tooManyBytes', bytes: 30_000_001 }],
    [good, undefined],
  ];
  await page.goto(site.url);
  const files = cases.map(([buffer], index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }));
  const outcomes = await optimizeFiles(page, files);
  expect(outcomes.map(({ refusal }) => refusal)).toEqual(cases.map(([, refusal]) => refusal));
});

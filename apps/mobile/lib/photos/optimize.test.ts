import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { cachedFiles, fakeCodecs, jpegOf, pickedFile } from '@/testing/phone-photos';
import { discardFile, discardLeftovers } from './local-files';
import { optimizePhoto } from './optimize';

const optimize = (bytes, signal = new AbortController().signal) => optimizePhoto(pickedFile(bytes), signal);
const nextTurn = () => new Promise(setImmediate);

beforeEach(() => {
  discardLeftovers();
  Image.clearDiskCache.mockClear();
});

afterEach(() => jest.restoreAllMocks());

test('a large photo is decoded downsampled, saved at 0.8, and leaves nothing behind', async () => {
  const codecs = fakeCodecs();
  const original = jpegOf({ bytes: 12_000_000 });
  const photo = await optimize(original);

  expect(photo).toMatchObject({ width: 1600, height: 1200, originalBytes: original.length });
  expect(Image.loadAsync).toHaveBeenCalledWith(expect.anything(), { maxWidth: 1600, maxHeight: 1600 });
  expect(codecs.decodes).toEqual(['downsampled']);
  expect(codecs.saves).toEqual([{ width: 1600, height: 1200, format: 'jpeg', compress: 0.8 }]);
  expect(Buffer.from(new File(photo.uri).bytesSync()).includes('Exif')).toBe(false);
  expect(new File(photo.uri).size).toBe(photo.bytes);
  expect(cachedFiles()).toEqual([photo.uri]);
  expect(codecs.openHandles.size).toBe(0);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('the decoded size is trusted over the header’s, which is from before the rotation', async () => {
  fakeCodecs({ upright: { width: 3000, height: 4000 } });
  expect(await optimize(jpegOf({ width: 4000, height: 3000 }))).toMatchObject({ width: 1200, height: 1600 });
});

test('a small picture is not enlarged, and stays out of the image cache', async () => {
  const size = { width: 300, height: 200 };
  const codecs = fakeCodecs({ upright: size });
  expect(await optimize(jpegOf(size))).toMatchObject(size);
  expect(codecs.decodes).toEqual(['whole']);
  expect(Image.clearDiskCache).not.toHaveBeenCalled();
});

test('a large GIF goes straight to the manipulator, which on Android takes no loaded animation', async () => {
  const codecs = fakeCodecs({ upright: { width: 2000, height: 1000 } });
  expect(await optimize(Buffer.from('GIF89a\xd0\x07\xe8\x03', 'latin1'))).toMatchObject({
    width: 1600,
    height: 800,
  });
  expect(codecs.decodes).toEqual(['whole']);
  expect(codecs.openHandles.size).toBe(0);
});

test('so does a large AVIF, which Android loads as an animation even when it is still', async () => {
  const upright = { width: 2000, height: 8 };
  const codecs = fakeCodecs({ upright });
  const avif = sharp({ create: { ...upright, channels: 3, background: 'red' } }).avif({ effort: 0 });
  await optimize(await avif.toBuffer());
  expect(codecs.decodes).toEqual(['whole']);
});

test('on Android a transparent picture is put on white before it is saved as a JPEG', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const upright = { width: 4, height: 2 };
  const png = await sharp({ create: { ...upright, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  const codecs = fakeCodecs({ upright, png });
  const photo = await optimize(png);

  expect(codecs.saves.map(({ format }) => format)).toEqual(['png', 'jpeg']);
  expect(new Set(await sharp(codecs.lastRead).raw().toBuffer())).toEqual(new Set([255]));
  expect(cachedFiles()).toEqual([photo.uri]);
  expect(codecs.openHandles.size).toBe(0);

  await optimize(jpegOf(upright));
  expect(codecs.saves.slice(2)).toMatchObject([{ format: 'jpeg' }]);
});

test('a busy picture is decoded once however often it is saved', async () => {
  const codecs = fakeCodecs({ bytesPerPixel: 2 });
  const photo = await optimize(jpegOf());
  expect(codecs.saves.length).toBeGreaterThan(3);
  expect(codecs.decodes).toHaveLength(1);
  expect(cachedFiles()).toEqual([photo.uri]);
  expect(codecs.openHandles.size).toBe(0);
});

test.each([
  ['long metadata', jpegOf({ metadata: [60_000, 60_000, 60_000] })],
  ['a video after it', Buffer.concat([jpegOf(), Buffer.from('\0\0\0\x18ftypmp42')])],
  ['exactly 30 MB', Buffer.concat([jpegOf()], 30_000_000)],
  ['exactly 120 megapixels', jpegOf({ width: 12_000, height: 10_000 })],
])('a JPEG with %s is taken', async (_, bytes) => {
  fakeCodecs();
  expect((await optimize(bytes)).width).toBe(1600);
});

test.each([
  [{ cause: 'empty' }, Buffer.alloc(0)],
  [{ cause: 'pdf' }, Buffer.from('%PDF-1.4')],
  [{ cause: 'broken' }, jpegOf().subarray(0, 500)],
  [{ cause: 'tooManyBytes', bytes: 30_000_001 }, Buffer.concat([jpegOf()], 30_000_001)],
  [{ cause: 'tooManyPixels', pixels: 200_000_000 }, jpegOf({ width: 20_000, height: 10_000 })],
])('%j is refused before decoding', async (reason, bytes) => {
  const codecs = fakeCodecs();
  await expect(optimize(bytes)).rejects.toMatchObject({ reason });
  expect(codecs.decodes).toEqual([]);
  expect(cachedFiles()).toEqual([]);
});

test('a decoder’s failure is a refusal, and frees its place', async () => {
  fakeCodecs();
  Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));
  for (let attempt = 0; attempt < 3; attempt++) {
    await expect(optimize(jpegOf())).rejects.toMatchObject({ reason: { cause: 'undecodable' } });
  }
  expect(cachedFiles()).toEqual([]);
});

test('two pictures are decoded at once, one over 24 MP alone, and a removed one not at all', async () => {
  fakeCodecs();
  const load = Image.loadAsync;
  const held = [];
  Image.loadAsync = (...given) => new Promise((resolve) => held.push(() => resolve(load(...given))));
  const removal = new AbortController();
  const outcomes = Promise.allSettled([
    optimize(jpegOf()),
    optimize(jpegOf()),
    optimize(jpegOf({ width: 8000, height: 6000 })),
    optimize(jpegOf(), removal.signal),
    optimize(jpegOf()),
  ]);
  removal.abort();

  const waves = [];
  for (await nextTurn(); held.length > 0; await nextTurn())
    waves.push(held.splice(0).map((finish) => finish()).length);
  expect(waves).toEqual([2, 1, 1]);
  expect((await outcomes).filter(({ status }) => status === 'rejected')).toHaveLength(1);
});

test('a file outside the app’s cache is never deleted', () => {
  const kept = new File('file:///mock/document/original.jpg');
  kept.create();
  discardFile(kept.uri);
  expect(kept.exists).toBe(true);
});

import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { dogsApi, PHOTO_LIMITS, photosApi } from '@buddy/core';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../lib/clock';
import { dogInput, makeJpeg, noisyPicture } from '../testing/factories';
import { block, dumpTables, photoFiles } from '../testing/rows';
import { MODERATOR_EMAIL, useTestServer } from '../testing/server';

const server = useTestServer();

const download = (viewer, { objectKey }, size, headers) =>
  viewer.send(photosApi.download, { params: { key: objectKey }, query: { size } }, headers);
const bytesOf = async (...args) => Buffer.from(await (await download(...args)).arrayBuffer());
const filesOf = (...photos) =>
  photos.flatMap(({ objectKey: key }) => [`${key}.card.jpg`, `${key}.jpg`]).sort();

describe('an upload', () => {
  test('that is clean is stored byte for byte, with a thumbnail and a placeholder', async () => {
    const hana = await server.signIn();
    const jpeg = await makeJpeg(1600, 1200, '#ff0000');
    const photo = await hana.upload(jpeg);
    expect(photo).toMatchObject({ width: 1600, height: 1200, bytes: jpeg.length });
    expect((await bytesOf(hana, photo)).equals(jpeg)).toBe(true);
    expect(await sharp(await bytesOf(hana, photo, 'card')).metadata()).toMatchObject({
      width: 320,
      height: 320,
    });
    expect(thumbHashToAverageRGBA(Buffer.from(photo.thumbhash, 'base64')).r).toBeGreaterThan(0.9);
  });

  test('loses its EXIF and XMP, and not one pixel changes', async () => {
    const hana = await server.signIn();
    const jpeg = await noisyPicture(300, 200)
      .withExif({
        IFD0: { Artist: 'Elm Street' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 18/1' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Elm Street</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    expect(jpeg.includes('Elm Street')).toBe(true);
    const stored = await bytesOf(hana, await hana.upload(jpeg));
    expect(stored.toString('latin1')).not.toMatch(/Elm Street|Exif|adobe:ns/);
    expect((await sharp(stored).raw().toBuffer()).equals(await sharp(jpeg).raw().toBuffer())).toBe(true);
  });

  test.each([
    ['turned', (picture) => picture.withMetadata({ orientation: 6 }), { width: 20, height: 30 }],
    ['CMYK', (picture) => picture.toColourspace('cmyk'), { width: 30, space: 'srgb' }],
    ['grey', (picture) => picture.toColourspace('b-w'), { width: 30 }],
    ['one pixel high', (picture) => picture.resize(1600, 1), { width: 1600, height: 1 }],
  ])('that is %s comes out fit to show', async (_kind, shape, expected) => {
    const hana = await server.signIn();
    const photo = await hana.upload(await shape(noisyPicture(30, 20)).jpeg().toBuffer());
    const stored = await sharp(await bytesOf(hana, photo)).metadata();
    expect(stored).toMatchObject({ ...expected, height: photo.height });
    expect(stored.exif).toBeUndefined();
  });

  test('is refused unless it is a whole JPEG within the limits', async () => {
    const hana = await server.signIn();
    const jpeg = await noisyPicture(200, 200).jpeg().toBuffer();
    const padded = (length) => Buffer.concat([jpeg], length);
    for (const [file, code] of [
      [Buffer.alloc(0), 'invalid_photo'],
      [Buffer.from('%PDF-1.7'), 'invalid_photo'],
      [await sharp(jpeg).png().toBuffer(), 'invalid_photo'],
      [jpeg.subarray(0, 5000), 'invalid_photo'],
      [Buffer.concat([jpeg.subarray(0, 5000), jpeg.subarray(-2)]), 'invalid_photo'],
      [await makeJpeg(10, 1601), 'invalid_photo'],
      [padded(PHOTO_LIMITS.bytes + 1), 'too_large'],
      [padded(12_000_000), 'too_large'],
    ]) {
      await expect(hana.upload(file)).rejects.toMatchObject({
        code,
        message: expect.stringMatching(/^file: /),
      });
    }
    expect(await photoFiles(server)).toEqual([]);
    await hana.upload(padded(PHOTO_LIMITS.bytes));
  });

  test('that is not a form with a kind and a file is refused', async () => {
    const hana = await server.signIn();
    const fileless = new FormData();
    fileless.append('kind', 'profile');
    await expect(hana.call(photosApi.upload, { body: fileless })).rejects.toThrow(/^file: /);
    await expect(hana.upload(await makeJpeg(), { kind: 'poster' })).rejects.toThrow(/^kind: /);
    await expect(hana.call(photosApi.upload, { body: { kind: 'profile' } })).rejects.toThrow(/multipart/);
    for (const type of ['multipart/form-data', 'multipart/form-data; boundary=x']) {
      expect((await hana.send(photosApi.upload, { body: 'torn' }, { 'content-type': type })).status).toBe(
        400,
      );
    }
  });

  test('with no end is refused as it arrives, and then cut off', async () => {
    const { token } = await server.signIn();
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' };
    const call = request(`${server.url}/photos`, { method: 'POST', headers }).on('error', () => {});
    call.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    const feeding = setInterval(() => call.write(Buffer.alloc(50_000)), 5);
    const [response] = await once(call, 'response');
    const closed = new Promise((resolve) => call.socket.once('close', resolve));
    expect(await json(response)).toMatchObject({ code: 'too_large' });
    await closed;
    clearInterval(feeding);
  });

  test('repeated under one clientId is one photo', async () => {
    const hana = await server.signIn();
    const send = async (kind = 'profile') => hana.upload(await makeJpeg(), { kind, clientId: 'tile-1' });
    const [first, ...repeats] = [...(await Promise.all([send(), send()])), await send()];
    expect(repeats).toEqual([first, first]);
    await expect(send('proof')).rejects.toThrow(/^clientId: /);
    server.clock.advance(2 * HOUR_MS);
    await server.context.jobs.runDue();
    expect(await photoFiles(server)).toEqual(filesOf(first));
  });

  test('counts against a daily quota, readable or not', async () => {
    const hana = await server.signIn();
    for (let count = 1; count < PHOTO_LIMITS.uploadsPerDay; count++)
      await hana.upload(Buffer.from('x')).catch(() => {});
    await hana.upload(await makeJpeg());
    await expect(hana.upload(await makeJpeg())).rejects.toMatchObject({ status: 429, code: 'upload_limit' });
    server.clock.advance(DAY_MS);
    await hana.upload(await makeJpeg());
  });

  test('to a full disk says so, and leaves nothing behind', async () => {
    const hana = await server.signIn();
    const { photoStore } = server.context;
    const { write } = photoStore;
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(photoStore, 'write').mockImplementationOnce(write).mockRejectedValueOnce(full);
    await expect(hana.upload(await makeJpeg())).rejects.toMatchObject({ status: 507, code: 'storage_full' });
    expect(await dumpTables(server)).not.toContain('photos ');
    expect(await photoFiles(server)).toEqual([]);
  });

  test('cut short before its row is saved leaves no file for long', async () => {
    const hana = await server.signIn();
    vi.spyOn(server.db, 'transaction').mockRejectedValueOnce(new Error('Connection terminated'));
    await expect(hana.upload(await makeJpeg())).rejects.toMatchObject({ status: 503 });
    server.clock.advance(2 * HOUR_MS);
    await server.context.jobs.runDue();
    expect(await photoFiles(server)).toEqual([]);
  });
});

test('a proof opens only for its owner and moderators, and is never cached', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const proof = await hana.upload(await makeJpeg(), { kind: 'proof' });
  await hana.call(dogsApi.attachProof, { params: { id: hana.dog.id }, body: proof });
  for (const size of [undefined, 'card']) {
    expect((await download(ken, proof, size)).status).toBe(404);
    expect((await download(server.stranger, proof, size)).status).toBe(401);
    for (const viewer of [hana, await server.signIn(MODERATOR_EMAIL)]) {
      const { status, headers } = await download(viewer, proof, size);
      expect([status, headers.get('cache-control'), headers.get('etag')]).toEqual([200, 'no-store', null]);
    }
  }
});

test('a photo that is on no dog opens only for its owner', async () => {
  const photo = await (await server.addOwner()).upload(await makeJpeg());
  for (const viewer of [await server.addOwner(), await server.signIn(MODERATOR_EMAIL)]) {
    expect((await download(viewer, photo)).status).toBe(404);
  }
});

test('a cached photo is revalidated, so a block reaches it', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const [photo] = hana.dog.photos;
  const { headers } = await download(ken, photo);
  expect(headers.get('cache-control')).toBe('private, no-cache');
  const cached = { 'if-none-match': headers.get('etag') };
  expect((await download(ken, photo, undefined, cached)).status).toBe(304);
  expect((await download(ken, photo, 'card', cached)).status).toBe(200);
  await block(server, hana, ken);
  expect((await download(ken, photo, undefined, cached)).status).toBe(404);
});

test('files go at once with their photo or dog, and after a day if never attached', async () => {
  const hana = await server.addOwner();
  const params = { id: hana.dog.id };
  const add = async (kind = 'profile') => hana.upload(await makeJpeg(), { kind });
  const [main, unused, oldProof, proof] = [await add(), await add(), await add('proof'), await add('proof')];
  await hana.call(dogsApi.update, { params, body: dogInput([main.objectKey]) });
  for (const body of [oldProof, proof]) await hana.call(dogsApi.attachProof, { params, body });

  server.clock.advance(23 * HOUR_MS);
  await server.context.jobs.runDue();
  expect(await photoFiles(server)).toEqual(filesOf(main, unused, proof));
  server.clock.advance(2 * HOUR_MS);
  await server.context.jobs.runDue();
  expect(await photoFiles(server)).toEqual(filesOf(main, proof));
  await hana.call(dogsApi.remove, { params });
  expect(await photoFiles(server)).toEqual([]);
});

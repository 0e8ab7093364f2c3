import { readFile } from 'node:fs/promises';
import { PHOTO_LIMITS } from '@buddy/core';
import { photos } from '../../api/src/db/schema';
import { cameraJpeg, noise, twelveMegabytePicture } from '../photos/pictures';
import { expectFaithful, WHEREABOUTS } from '../photos/testing/checks';
import { fillDogBasics, pickFiles, savedDogs, smallPhoto } from '../testing/dog-editor';
import { button, expect, shown, test } from '../testing/fixtures';

const tile = (page, position) => page.getByRole('group', { name: `Photo ${position}` });
const savings = (page) => shown(page, /B → \d+ KB$/);
const widthsOf = (dog) => dog.photos.map(({ width }) => width);

/** Keeps the body of each upload as the page sends it, and can drop the reply to the first. */
function watchUploads(page, { loseFirstReply = false } = {}) {
  return page.addInitScript((lose) => {
    const { send } = XMLHttpRequest.prototype;
    window.uploads = [];
    XMLHttpRequest.prototype.send = function (body) {
      if (window.uploads.push(body) === 1 && lose) this.onload = this.onerror;
      send.call(this, body);
    };
  }, loseFirstReply);
}

/** Holds every upload until the returned function is called. */
async function holdUploads(page) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/photos', (route) => held.then(() => route.continue()));
  return release;
}

test('acceptance 10: a 12 MB, 4000×3000 photo is stored within 1600 px and 800 KB', async ({
  addOwner,
  openAs,
  server,
}) => {
  const owner = await addOwner();
  const original = await cameraJpeg((await twelveMegabytePicture()).withExif(WHEREABOUTS));
  expect(original.length).toBeGreaterThanOrEqual(12_000_000);
  const page = await openAs(owner, { at: 'edit-dog', before: watchUploads });

  const upload = page.waitForResponse('**/photos');
  await pickFiles(page, [{ name: 'IMG_0001.JPG', buffer: original }]);
  await fillDogBasics(page, 'Kuro');
  await expect(savings(page)).toHaveText(/^12\.\d MB → /);
  await button(page, 'Save').click();
  await expect(shown(page, 'Kuro is saved')).toBeVisible();

  expect(Number(await (await upload).request().headerValue('content-length'))).toBeLessThanOrEqual(
    PHOTO_LIMITS.bytes,
  );
  const [{ objectKey }] = (await savedDogs(owner))[1].photos;
  const reply = await fetch(`${server.url}/photos/${objectKey}`, {
    headers: { authorization: `Bearer ${owner.token}` },
  });
  const stored = Buffer.from(await reply.arrayBuffer());
  await expectFaithful(stored, original, [1600, 1200]);
  const sent = await page.evaluate(async () =>
    Promise.all(window.uploads.map(async (form) => (await form.get('file').bytes()).length)),
  );
  expect(sent, 'one upload, with nothing for the server to strip').toEqual([stored.length]);
});

test('bad files are named, and the rest are added', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: `edit-dog/${owner.dog.id}` });
  const photo = await smallPhoto();
  await pickFiles(page, [
    { name: 'vet.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
    {
      name: 'IMG_2.HEIC',
      mimeType: '',
      buffer: await readFile(new URL('../photos/testing/display-p3.heic', import.meta.url)),
    },
    { name: 'raw.jpg', buffer: Buffer.concat([photo.buffer], 30_000_001) },
    { name: 'busy.jpg', buffer: await cameraJpeg(noise(1600, 1600), 95) },
    { ...photo, name: 'fifth.jpg' },
  ]);
  // There was room for four, and the fifth takes the place of one that was refused.
  await expect(savings(page)).toHaveCount(3);
  for (const told of [
    'vet.pdf wasn’t added. It is a PDF.',
    'raw.jpg wasn’t added. It is 30.1 MB, and the limit is 30 MB.',
  ]) {
    await expect(page.getByRole('alert')).toContainText(told);
  }
});

test('photos are reordered, made main and removed without a drag', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'edit-dog' });
  await pickFiles(page, await Promise.all([1, 2, 3, 4, 5, 6].map((n) => smallPhoto(`${n}.jpg`, 400 + n))));
  await expect(shown(page, 'A dog can have 5 photos, so 1 was left out: 6.jpg')).toBeVisible();
  await expect(button(page, 'Add photos')).toBeHidden();
  for (const action of [
    'Make photo 4 the main photo',
    'Move photo 2 down',
    'Move photo 5 up',
    'Remove photo 5',
  ]) {
    await button(page, action).click();
  }
  await fillDogBasics(page, 'Kuro');
  await button(page, 'Save').click();
  await expect(shown(page, 'Kuro is saved')).toBeVisible();
  expect(widthsOf((await savedDogs(owner))[1])).toEqual([404, 402, 401, 405]);
});

test('Save waits for uploads while the form stays usable, and removing one cancels it', async ({
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'edit-dog' });
  const release = await holdUploads(page);
  await pickFiles(page, [await smallPhoto('a.jpg', 401), await smallPhoto('b.jpg', 402)]);
  await fillDogBasics(page, 'Kuro');
  await expect(shown(page, /^Uploading/)).toHaveCount(2);
  await button(page, 'Save').click();
  await expect(button(page, 'Waiting for photos')).toBeVisible();

  await page.getByLabel('Cautions').fill('Typed meanwhile');
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Remove photo 1').click()]);
  release();
  await expect(shown(page, 'Kuro is saved')).toBeVisible();
  expect((await savedDogs(owner))[1]).toMatchObject({
    cautions: 'Typed meanwhile',
    photos: [{ width: 402 }],
  });
});

test('an upload whose reply was lost is retried alone, and stored once', async ({
  addOwner,
  openAs,
  server,
}) => {
  const owner = await addOwner();
  const before = (page) => watchUploads(page, { loseFirstReply: true });
  const page = await openAs(owner, { at: `edit-dog/${owner.dog.id}`, before });
  await pickFiles(page, [await smallPhoto('a.jpg', 401), await smallPhoto('b.jpg', 402)]);
  await expect(savings(page)).toHaveCount(1);
  await button(page, /^Retry photo/).click();
  await expect(savings(page)).toHaveCount(2);
  expect(await page.evaluate(() => window.uploads.length)).toBe(3);
  expect(await server.context.db.$count(photos)).toBe(3);
});

test('a stalled upload offers Retry', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'edit-dog', before: (page) => page.clock.install() });
  const release = await holdUploads(page);
  await pickFiles(page, [await smallPhoto()]);
  await expect(tile(page, 1)).toContainText('Uploading');
  await page.clock.fastForward(31_000);
  await expect(tile(page, 1)).toContainText('Not uploaded');
  release();
  await button(page, 'Retry photo 1').click();
  await expect(savings(page)).toBeVisible();
});

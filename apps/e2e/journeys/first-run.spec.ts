import { button, expect, HOME, openTab, pointAt, shown, test } from '../testing/fixtures';
import { fillDogEditor } from '../testing/dog-editor';
import { setHomeByFix } from '../testing/map';
import { cardOf, cards } from '../testing/nearby';
import { chooseNickname, signInByEmail } from '../testing/sign-in';

async function joinAs(page, nickname, home, name) {
  await signInByEmail(page, `${nickname}@example.com`);
  await chooseNickname(page, nickname);
  await setHomeByFix(page, home);
  await fillDogEditor(page, { name });
  await expect(page.getByRole('heading', { name: 'Nearby' })).toBeVisible();
}

test('acceptance 1: two people sign up, and each finds the other’s dog', async ({ openAs }) => {
  const mia = await openAs(null);
  await joinAs(mia, 'Mia', HOME, 'Mochi');
  await expect(shown(mia, 'No walk friends within 3 km yet')).toBeVisible();
  await openTab(mia, 'Me');
  await expect(mia.getByRole('button', { name: /^Edit / })).toHaveCount(1);
  await expect(shown(mia, 'Mochi')).toBeVisible();

  const ken = await openAs(null);
  await joinAs(ken, 'Ken', pointAt(1.2), 'Biscuit');
  await openTab(mia, 'Nearby');
  await button(mia, 'Refresh').click();

  for (const [page, dog, owner] of [
    [mia, 'Biscuit', 'Ken'],
    [ken, 'Mochi', 'Mia'],
  ]) {
    await expect(cardOf(page, dog)).toContainText('1.2 km');
    await expect(cards(page)).toHaveCount(1);
    await cardOf(page, dog).click();
    await expect(shown(page, owner)).toBeVisible();
    const photo = button(page, /^Photo 1 of 1/).locator('img[src^="blob:"]');
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  }
});

test('the first load is at most 1 MB of compressed script, with no map or HEIC decoder', async ({
  addOwner,
  openAs,
}) => {
  await addOwner();
  const scripts = [];
  const page = await openAs(await addOwner(), {
    before: async (page) =>
      page.on('response', (reply) => reply.url().endsWith('.js') && scripts.push(reply)),
  });
  await expect(cards(page)).toHaveCount(1);

  const sizes = await Promise.all(
    scripts.map(async (reply) => (await reply.request().sizes()).responseBodySize),
  );
  const bytes = sizes.reduce((sum, size) => sum + size);
  console.log(`First load: ${bytes} bytes of script`);
  expect(bytes).toBeLessThanOrEqual(1_000_000);
  for (const reply of scripts) {
    expect(reply.headers()['cache-control']).toContain('immutable');
    expect(/mapboxgl-canvas|heif_decode_image/.exec(await reply.text())?.[0]).toBeUndefined();
  }
});

import { dogsApi, PERSONALITIES } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { addDogFor, dogInput, makeJpeg } from '../../api/src/testing/factories';
import { doubleTextSize, seriousViolations } from '../testing/accessibility';
import { button, expect, pointAt, shown, test } from '../testing/fixtures';
import { cardOf, cards } from '../testing/nearby';

const MOCHI = {
  name: 'Mochi',
  personality: ['playful', 'needsSpace'],
  personalityNote: 'Warms up after a minute.',
  walkPace: 'slow',
  walkLength: 'long',
  walkPreference: 'Riverside, early.',
  tags: ['one', 'two', 'three', 'four'],
  cautions: 'Afraid of <b>bicycles</b>',
  firstMeetMemo: 'Let her sniff first.',
};

const verify = (server, dogId) =>
  server.context.db.execute(
    sql`update dogs set proof_status = 'verified', proof_changed_at = '2026-11-03T03:00:00Z' where id = ${dogId}`,
  );

test('the page opens from the card, then fills in with the whole profile', async ({
  server,
  addOwner,
  openAs,
}) => {
  const owner = await addOwner({ nickname: 'Kenji', home: pointAt(0.6), dog: MOCHI });
  await addDogFor(owner, { name: 'Sibling' });
  await verify(server, owner.dog.id);
  const page = await openAs(await addOwner());
  const held = [];
  await page.route(`**/dogs/${owner.dog.id}`, (route) => void held.push(route), { times: 1 });

  await cardOf(page, 'Mochi').click();
  await expect(page.getByRole('heading', { name: 'Mochi' })).toBeVisible();
  await expect(shown(page, '0.6 km away')).toBeVisible();
  await expect(shown(page, 'Loading the profile and any cautions')).toBeVisible();
  await held[0].continue();

  const { cautions, firstMeetMemo, personalityNote, walkPreference } = MOCHI;
  const facts = [
    'Medium · 3 years · Female · Neutered',
    'Needs space',
    'Slow pace',
    'Long walks',
    'four',
    'Kenji',
  ];
  for (const text of [cautions, firstMeetMemo, personalityNote, walkPreference, ...facts]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(shown(page, cautions)).toBeInViewport();
  await expect(button(page, 'Say hello')).toBeInViewport();

  await button(page, 'Verified. What was checked?').click();
  await expect(shown(page, /vaccination proof on November 3rd, 2026/)).toBeVisible();
  await button(page, 'OK').click();

  await button(page, /Sibling/).click();
  await expect(page.getByRole('heading')).toHaveText(['Sibling', 'Walk style', 'Owner']);
});

test('photos can be swiped, and open full screen at the same one', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const photos = await Promise.all(
    ['red', 'green', 'blue'].map(async (colour) => owner.upload(await makeJpeg(80, 60, colour))),
  );
  const body = dogInput(photos.map(({ objectKey }) => objectKey));
  await owner.call(dogsApi.update, { params: { id: owner.dog.id }, body });
  // A window wider than the photo, so that a drag turns the page whatever its speed.
  const viewport = { width: 900, height: 844 };
  const page = await openAs(await addOwner(), { at: `dogs/${owner.dog.id}`, viewport });
  const slide = (position) => button(page, `Photo ${position} of 3 of Mugi, open full screen`);
  await expect(slide(1)).toBeInViewport();

  await page.mouse.move(690, 200);
  await page.mouse.down();
  await page.mouse.move(10, 200, { steps: 20 });
  // Easing back before letting go keeps the drag from counting as a fling to the photo after.
  await page.mouse.move(70, 200, { steps: 30 });
  await page.mouse.up();
  await expect(slide(2)).toHaveAttribute('tabindex', '0');
  await expect(page.getByRole('dialog')).toBeHidden();

  await slide(2).click();
  await expect(page.getByAltText('Photo 2 of 3 of Mugi').last()).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Next photo').click();
  await expect(page.getByAltText('Photo 3 of 3 of Mugi').last()).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Next photo')).toBeDisabled();
  await button(page, 'Close').click();
  await expect(slide(3)).toBeInViewport({ ratio: 0.9 });

  await slide(3).press('Enter');
  await expect(page.getByAltText('Photo 3 of 3 of Mugi').last()).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('an owner’s preview of their own dog has no hello and no menu', async ({ addOwner, openAs }) => {
  const owner = await addOwner({ dog: MOCHI });
  const page = await openAs(owner, { at: `dogs/${owner.dog.id}` });
  await expect(shown(page, 'This is how neighbours see Mochi.')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);
});

const LONGEST = {
  name: 'W'.repeat(20),
  personality: [...PERSONALITIES],
  personalityNote: '🐕‍🦺'.repeat(66),
  walkPreference: 'あ'.repeat(200),
  tags: [...'WM犬🐾ABCD'].map((character) => character.repeat(20)),
  cautions: 'w'.repeat(200),
  firstMeetMemo: 'مرحبا '.repeat(50),
};

const textPastTheEdge = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true }))
      .filter(
        (text) =>
          text.getBoundingClientRect().right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1,
      )
      .map((text) => text.textContent),
  );

for (const [name, options] of Object.entries({
  'in the light': {},
  'in the dark': { colorScheme: 'dark' },
  'in Japanese': { locale: 'ja-JP' },
  'at 200% text': { before: doubleTextSize },
})) {
  test(`the longest texts fit 320 px and pass axe ${name}`, async ({ server, addOwner, openAs }, {
    outputDir,
  }) => {
    const owner = await addOwner({ nickname: 'M'.repeat(20), home: pointAt(2.8), dog: LONGEST });
    await verify(server, owner.dog.id);
    const page = await openAs(await addOwner(), { viewport: { width: 320, height: 568 }, ...options });
    const check = async (screen) => {
      expect(await seriousViolations(page)).toEqual([]);
      expect(await textPastTheEdge(page)).toEqual([]);
      await page.screenshot({ path: `${outputDir}/${screen}.png` });
    };

    await expect(cards(page)).toHaveCount(1);
    await check('nearby');
    await button(page, /^(Filters|絞り込み)$/).click();
    await expect(page.getByRole('checkbox')).toHaveCount(17);
    await check('filters');
    await page.keyboard.press('Escape');
    await cards(page).click();
    await expect(shown(page, LONGEST.cautions)).toBeVisible();
    await check('profile');
  });
}

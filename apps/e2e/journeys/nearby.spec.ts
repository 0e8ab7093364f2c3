import { accountApi, dogsApi } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { button, expect, pointAt, shown, test } from '../testing/fixtures';
import { addCrowd, cardLabels, cardNames, cardOf, cards, cutOffServer } from '../testing/nearby';

const savedCache = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 2: only dogs within 3 km are listed', async ({ addOwner, openAs }) => {
  await addOwner({ home: pointAt(1.2), dog: { name: 'Near', tags: ['one', 'two', 'three', 'four'] } });
  await addOwner({ home: pointAt(3.4), dog: { name: 'Far' } });
  const page = await openAs(await addOwner());

  await expect(cardOf(page, 'Near')).toContainText('1.2 km');
  expect(await cardLabels(page)).toEqual(['Near, medium dog, 3 years, 1.2 km away, tagged one, two, three']);
  await expect(shown(page, /^\S.* · 1 dog within 3 km$/)).toBeVisible();
});

test('acceptance 3: dogs are listed nearest first', async ({ addOwner, openAs }) => {
  // Bearings on which these distances are, once rounded, those between two cells.
  await addOwner({ home: pointAt(2.5, 20), dog: { name: 'Third' } });
  await addOwner({ home: pointAt(0.4), dog: { name: 'First' } });
  await addOwner({ home: pointAt(1.1, 45), dog: { name: 'Second' } });
  const page = await openAs(await addOwner());

  await expect(cards(page)).toHaveCount(3);
  expect((await cardLabels(page)).map((label) => /[\d.]+ km/.exec(label)[0])).toEqual([
    '0.4 km',
    '1.1 km',
    '2.5 km',
  ]);
  await expect(page.getByRole('heading', { name: /^Within/ })).toHaveText([
    'Within 0.5 km',
    'Within 2 km',
    'Within 3 km',
  ]);
});

test('every dog is met once while scrolling, and coming back keeps the place', async ({
  server,
  addOwner,
  openAs,
}) => {
  const [nearest] = await addCrowd(server.url, 100, 0.05);
  const page = await openAs(await addOwner());
  const photoRequests = [];
  page.on('request', (request) => request.url().includes('/photos/') && photoRequests.push(request.url()));
  await expect(cards(page).first()).toBeVisible();
  // A dog leaves a page that is already read, which would shift a list paged by offset.
  await nearest.call(dogsApi.remove, { params: { id: nearest.dog.id } });

  const met = new Set();
  while (true) {
    const names = await cardNames(page);
    expect(new Set(names).size).toBe(names.length);
    names.forEach((name) => met.add(name));
    met.delete('Dog 0');
    if (met.size >= 99) break;
    // Never past the last card that was counted, so a slow render cannot make one go by unseen.
    // FlashList draws ahead of a scroll and then takes that back, so the card may be gone: the next turn reads again.
    await cardOf(page, names.at(-1)).evaluateAll(([card]) => card?.scrollIntoView());
    await expect.poll(async () => (await cardNames(page)).at(-1)).not.toBe(names.at(-1));
  }
  const end = shown(page, 'That’s everyone within 3 km.');
  await end.scrollIntoViewIfNeeded();
  await expect(end).toBeInViewport();
  expect(met.size).toBe(99);
  expect(await cards(page).count()).toBeLessThan(25);
  expect(photoRequests.filter((url) => !url.endsWith('?size=card'))).toEqual([]);

  const last = cardOf(page, (await cardNames(page)).at(-1));
  const place = await last.boundingBox();
  await last.click();
  await button(page, 'Back').click();
  await expect.poll(() => last.boundingBox()).toEqual(place);
});

test('filters count before they apply, survive a restart and come off one by one', async ({
  addOwner,
  openAs,
}) => {
  await addOwner({ dog: { name: 'Ace', size: 'small', walkPace: 'slow', tags: ['Ball'] } });
  await addOwner({ dog: { name: 'Bo', size: 'small', walkPace: 'fast', tags: ['ＢＡＬＬ', 'swim'] } });
  await addOwner({ dog: { name: 'Cy', size: 'large', walkPace: 'fast' } });
  await addOwner({ home: pointAt(4), dog: { tags: ['elsewhere'] } });
  const page = await openAs(await addOwner());

  await button(page, 'Filters').click();
  await expect(button(page, 'Show 3 dogs')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Tags in use nearby' }).getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', { name: / · 2$/ }).click();
  await expect(button(page, 'Show 2 dogs')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Fast' }).click();
  await button(page, 'Show 1 dog').click();
  await expect.poll(() => cardNames(page)).toEqual(['Bo']);

  await page.reload();
  await expect.poll(() => cardNames(page)).toEqual(['Bo']);
  await button(page, /^Remove filter: #/).click();
  await expect.poll(async () => (await cardNames(page)).sort()).toEqual(['Bo', 'Cy']);

  await button(page, 'Filters, 1 on').click();
  await page.getByRole('group', { name: 'Size' }).getByRole('checkbox', { name: 'Medium' }).click();
  await button(page, 'Show 0 dogs').click();
  await expect(shown(page, 'No dogs fit these filters')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(cards(page)).toHaveCount(3);
});

test('an empty neighbourhood offers a notice, and Refresh finds a newcomer', async ({ addOwner, openAs }) => {
  const page = await openAs(await addOwner());
  await expect(shown(page, 'No walk friends within 3 km yet')).toBeVisible();
  await expect(button(page, 'Post a walk notice')).toBeVisible();

  await addOwner({ dog: { name: 'Newcomer' } });
  await button(page, 'Refresh').click();
  await expect(cardOf(page, 'Newcomer')).toContainText('Very close');
});

test('a first load shows skeletons, and its failure offers Retry', async ({ addOwner, openAs }) => {
  await addOwner({ dog: { name: 'Ace' } });
  const held = [];
  const page = await openAs(await addOwner(), {
    before: (page) => page.route(/\/dogs\/nearby$/, (route) => void held.push(route), { times: 1 }),
  });
  await expect.poll(() => held.length).toBe(1);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await held[0].fulfill({ status: 500, json: { code: 'internal', message: 'The server stumbled.' } });
  await expect(shown(page, 'The server stumbled.')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(cardOf(page, 'Ace')).toBeVisible();
});

test('with no server, a cold start shows the last list, its age and the pages seen', async ({
  addOwner,
  openAs,
}) => {
  await addOwner({ dog: { name: 'Seen', cautions: 'Afraid of bicycles' } });
  await addOwner({ dog: { name: 'Unseen', cautions: 'Guards his ball' } });
  const page = await openAs(await addOwner());
  await cardOf(page, 'Seen').click();
  await expect.poll(() => savedCache(page)).toContain('Afraid of bicycles');

  await cutOffServer(page);
  await page.clock.setSystemTime(Date.now() + 3 * 24 * 60 * 60 * 1000);
  // Twice: failing to refresh must not cost the saved copy.
  for (let start = 0; start < 2; start++) {
    await page.goto('./nearby');
    await expect(shown(page, 'Can’t reach the server. Last updated 3 days ago.')).toBeVisible();
    await button(page, 'Refresh').click();
    await cardOf(page, 'Seen').click();
    await expect(shown(page, 'Afraid of bicycles')).toBeVisible();
  }
  await button(page, 'Back').click();
  await cardOf(page, 'Unseen').click();
  await expect(shown(page, 'This dog may have cautions that aren’t shown yet.')).toBeVisible();
  await expect(button(page, 'Say hello')).toBeHidden();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Guards his ball')).toBeVisible();
});

test('going offline shows a banner, and coming back reads the list again', async ({ addOwner, openAs }) => {
  await addOwner({ dog: { name: 'Ace' } });
  const page = await openAs(await addOwner());
  await expect(cardOf(page, 'Ace')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, /^You’re offline\. Last updated/)).toBeVisible();
  await addOwner({ dog: { name: 'Bo' } });
  await page.context().setOffline(false);
  await expect(cardOf(page, 'Bo')).toBeVisible();
  await expect(shown(page, /offline/)).toBeHidden();
});

test('a dog that is deleted, hidden, suspended or moved away leaves every copy', async ({
  server,
  addOwner,
  openAs,
}) => {
  const [deleted, hidden, suspended, moved] = await Promise.all(
    ['Deleted', 'Hidden', 'Suspended', 'Moved', 'Stays'].map((name) => addOwner({ dog: { name } })),
  );
  const page = await openAs(await addOwner());
  await expect(cards(page)).toHaveCount(5);

  await deleted.call(dogsApi.remove, { params: { id: deleted.dog.id } });
  await cardOf(page, 'Deleted').click();
  await expect(shown(page, 'This dog is no longer available')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cardOf(page, 'Deleted')).toBeHidden();

  await server.context.db.execute(sql`update dogs set hidden = true where id = ${hidden.dog.id}`);
  await server.context.db.execute(sql`update users set status = 'suspended' where id = ${suspended.id}`);
  await moved.call(accountApi.setHome, { body: pointAt(10) });
  await button(page, 'Refresh').click();
  await expect.poll(() => cardNames(page)).toEqual(['Stays']);
  await expect.poll(() => savedCache(page)).not.toMatch(/Deleted|Hidden|Suspended|Moved/);
});

import { metresBetween, noticesApi } from '@buddy/core';
import type { Page } from '@playwright/test';
import { button, expect, HOME, pointAt, shown, test } from '../testing/fixtures';
import { dragPin, mapOn, mockMapbox, pinOn, tapMap } from '../testing/map';
import { upcomingNotices } from '../testing/notice-editor';
import type { Owner } from '../testing/owners';

/** The ground that so many pixels cover around HOME. */
const kmIn = (pixels: number, zoom: number) =>
  (pixels * 40_030 * Math.cos((HOME.lat * Math.PI) / 180)) / (512 * 2 ** zoom);

async function tapDragAndPost(page: Page, owner: Owner) {
  await tapMap(page, 80, 0);
  await dragPin(page, -80, 100);
  await button(page, 'Use this spot').click();
  await page.getByLabel('Place name').fill('South gate');
  await button(page, 'Review').click();
  await expect(pinOn(page)).toBeVisible();
  await button(page, 'Post notice').click();
  await expect(upcomingNotices(page)).toHaveCount(1);
  return (await owner.call(noticesApi.list)).items[0];
}

async function streetsAreUp(page: Page) {
  await expect(mapOn(page).locator('canvas')).toBeVisible();
  await expect(mapOn(page).getByRole('progressbar')).toHaveCount(0);
}

test('with no token, a pin is tapped and dragged on the approximate map', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'edit-walk' });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await button(page, 'Choose on the map').click();
  await expect(shown(page, 'Approximate map')).toBeVisible();
  await expect(pinOn(page)).toBeHidden();

  const { point, approximate } = await tapDragAndPost(page, owner);
  expect(metresBetween(point, pointAt(kmIn(100, 13), 180))).toBeLessThan(1000 * kmIn(10, 13));
  expect(approximate).toBe(true);
  expect(requests.filter((url) => /mapbox/.test(url))).toEqual([]);
});

test('the approximate map pans and zooms, and its scale follows', async ({ addOwner, openAs }) => {
  const page = await openAs(await addOwner(), { at: 'edit-walk' });
  await button(page, 'Choose on the map').click();
  await tapMap(page);
  const before = (await pinOn(page).boundingBox())!;
  await page.mouse.move(before.x - 60, before.y + 100);
  await page.mouse.down();
  await page.mouse.move(before.x + 40, before.y + 100, { steps: 25 });
  await page.mouse.up();
  await expect.poll(async () => (await pinOn(page).boundingBox())!.x - before.x).toBeGreaterThan(80);

  await expect(mapOn(page).getByText('500 m')).toBeVisible();
  await page.mouse.wheel(0, 800);
  await expect(mapOn(page).getByText(/^\d+ km$/)).toBeVisible();
});

test('with a token, a pin is tapped and dragged on Mapbox', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  let barred = new Set<string>();
  const before = async (page: Page) => (barred = await mockMapbox(page));
  const page = await openAs(owner, { at: 'edit-walk', before });
  await button(page, 'Choose on the map').click();
  await streetsAreUp(page);

  const { point, approximate } = await tapDragAndPost(page, owner);
  expect(metresBetween(point, pointAt(kmIn(100, 14), 180))).toBeLessThan(1000 * kmIn(10, 14));
  expect(approximate).toBe(false);
  expect([...barred]).toEqual(['events.mapbox.com']);
});

test('when Mapbox fails, the approximate map stands in and offers it again', async ({ addOwner, openAs }) => {
  const service = { up: false };
  const page = await openAs(await addOwner(), {
    at: 'edit-walk',
    before: (page) => mockMapbox(page, service),
  });
  await button(page, 'Choose on the map').click();
  await expect(shown(page, 'The street map didn’t load')).toBeVisible();
  await tapMap(page);

  service.up = true;
  await button(page, 'Try street map').click();
  await streetsAreUp(page);
  await expect(pinOn(page)).toBeVisible();
});

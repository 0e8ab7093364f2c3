import type { Page } from '@playwright/test';
import { button, expect, shown } from './fixtures';

export function mapOn(page: Page) {
  return page.getByRole('group', { name: 'Map', exact: true }).filter({ visible: true });
}

export function pinOn(page: Page) {
  return mapOn(page).getByTestId('map-pin');
}

async function searchTown(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await mapOn(page).getByRole('button', { name }).first().click();
}

/** Taps so many pixels right of and below the middle of the map. */
export async function tapMap(page: Page, right = 0, down = 0) {
  await expect(shown(page, /Tap the map to place|drag the pin/)).toBeVisible();
  const { width, height } = (await mapOn(page).boundingBox())!;
  await mapOn(page).tap({ position: { x: width / 2 + right, y: height / 2 + down } });
  await expect(pinOn(page)).toBeVisible();
}

export async function dragPin(page: Page, right: number, down: number) {
  const { x, y, width } = (await pinOn(page).boundingBox())!;
  await page.mouse.move(x + width / 2, y + 15);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + 15 + down, { steps: 20 });
  await page.mouse.up();
}

/** From the home step's first page, or from its map if a failed fix has led there. */
export async function pickHomeOnMap(page: Page, town: string) {
  await button(page, 'Pick on the map').or(mapOn(page)).waitFor();
  if (!(await mapOn(page).isVisible())) await button(page, 'Pick on the map').click();
  await searchTown(page, town);
  await button(page, 'Put the pin in the middle of the map').click();
  await button(page, 'Set as my home area').click();
}

/** Puts the device at a point, allows the app to ask, and has it ask. */
export async function setHomeByFix(page: Page, { lat, lng }: { lat: number; lng: number }, accuracy = 20) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
  await button(page, 'Use my location').click();
}

const PLAIN_STYLE = {
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': '#dde8d0' } }],
};

/**
 * For `openAs`'s `before`: a server with a Mapbox token, and a Mapbox that serves one plain style while
 * `service.up` is true. Gives back the addresses that the page's policy kept it from.
 */
export async function mockMapbox(page: Page, service = { up: true }) {
  const barred = new Set<string>();
  // The policy bars Mapbox's usage events on purpose, which the fixture would take for a fault.
  page.context().removeAllListeners('console');
  await page.exposeFunction('noteBarred', (address: string) => barred.add(new URL(address).host));
  await page.addInitScript(
    'addEventListener("securitypolicyviolation", ({ blockedURI }) => noteBarred(blockedURI))',
  );
  await page.route('**/auth/info', async (route) => {
    const info = await (await route.fetch()).json();
    await route.fulfill({ json: { ...info, mapboxToken: 'pk.eyJ1IjoidGVzdCJ9.placeholder' } });
  });
  await page.route(/mapbox\.com/, (route) =>
    service.up && route.request().url().includes('/styles/v1/')
      ? route.fulfill({ json: PLAIN_STYLE, headers: { 'access-control-allow-origin': '*' } })
      : route.abort(),
  );
  return barred;
}

import { accountApi, geoApi, metresBetween, snapToGrid } from '@buddy/core';
import { seriousViolations } from '../testing/accessibility';
import { fillDogEditor } from '../testing/dog-editor';
import { button, expect, pointAt, shown, test } from '../testing/fixtures';
import { mapOn, pickHomeOnMap, pinOn, setHomeByFix } from '../testing/map';
import { signInAfresh } from '../testing/owners';
import { chooseNickname, signInByEmail } from '../testing/sign-in';

async function newcomer(url: string) {
  const owner = await signInAfresh(url);
  await owner.call(accountApi.change, { body: { nickname: 'Mia' } });
  return owner;
}

test('acceptance 12: with location denied, Nearby works from a point on the map', async ({
  addOwner,
  openAs,
}) => {
  const [kyoto] = (await (await addOwner()).call(geoApi.places, { query: { q: 'Kyoto' } })).items;
  await addOwner({ home: pointAt(1.2, 0, snapToGrid(kyoto)), dog: { name: 'Hachi' } });
  const page = await openAs(null, { permissions: [] });
  await signInByEmail(page, 'mia@example.com');
  await chooseNickname(page, 'Mia');
  await button(page, 'Use my location').click();
  await expect(shown(page, 'Location isn’t allowed')).toBeVisible();
  await pickHomeOnMap(page, 'Kyoto');
  await fillDogEditor(page, { name: 'Kuro' });
  await expect(button(page, /Hachi.*1\.2 km/)).toBeVisible();
  await expect(page.getByText('Mugi')).toHaveCount(0);
});

test('a fix is snapped before it is sent or stored', async ({ server, openAs }) => {
  const page = await openAs(await newcomer(server.url));
  await expect(shown(page, 'Only a 200 m square is kept')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);

  const doorstep = { lat: 35.671234, lng: 139.694321 };
  const sent = page.waitForRequest('**/me/home');
  await setHomeByFix(page, doorstep);
  expect((await sent).postDataJSON()).toEqual(snapToGrid(doorstep));
  await expect(shown(page, 'Step 3 of 3')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('35.671234');
});

test('a coarse fix opens the map near it and saves nothing', async ({ server, openAs }) => {
  const owner = await newcomer(server.url);
  const page = await openAs(owner);
  await setHomeByFix(page, { lat: 48.8534, lng: 2.3488 }, 3000);
  await expect(shown(page, 'too rough to use')).toBeVisible();
  await expect(mapOn(page).getByText('Paris', { exact: true })).toBeVisible();
  await expect(button(page, 'Set as my home area')).toBeDisabled();
  expect(await seriousViolations(page)).toEqual([]);
  expect((await owner.call(accountApi.read)).homePoint).toBeNull();
});

test('taps close in from the whole world before they place a pin', async ({ server, openAs }) => {
  const owner = await newcomer(server.url);
  const page = await openAs(owner);
  await button(page, 'Pick on the map').click();
  const lagos = mapOn(page).getByText('Lagos', { exact: true });
  const scale = mapOn(page).getByText(/^\d+ k?m$/);
  for (let taps = 0; taps < 5; taps++) {
    await expect(pinOn(page)).toBeHidden();
    const { x, y, width } = (await lagos.boundingBox())!;
    const before = await scale.innerText();
    await page.touchscreen.tap(x + width / 2, y - 3);
    // The label is measured again only once the map has moved.
    await expect(scale.filter({ hasNotText: new RegExp(`^${before}$`) }).or(pinOn(page))).toBeVisible();
  }
  await button(page, 'Set as my home area').click();
  await expect(shown(page, 'Step 3 of 3')).toBeVisible();
  const { homePoint } = await owner.call(accountApi.read);
  expect(metresBetween(homePoint!, { lat: 6.4541, lng: 3.3947 })).toBeLessThan(500);
});

test('a new home drops the old neighbourhood’s distances', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const [kyoto] = (await owner.call(geoApi.places, { query: { q: 'Kyoto' } })).items;
  await addOwner({ home: pointAt(0.4), dog: { name: 'Before' } });
  await addOwner({ home: pointAt(1.2, 0, snapToGrid(kyoto)), dog: { name: 'After' } });
  const page = await openAs(owner);
  await expect(shown(page, 'Before')).toBeVisible();

  await page.goto('./settings/home');
  await pickHomeOnMap(page, 'Kyoto');
  await expect(shown(page, 'After')).toBeVisible();
  await expect(page.getByText('Before', { exact: true })).toHaveCount(0);
});

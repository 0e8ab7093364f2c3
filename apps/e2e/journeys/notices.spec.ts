import { geoApi, metresBetween, noticesApi } from '@buddy/core';
import { notices } from '../../api/src/db/schema';
import { HOUR_MS, MINUTE_MS } from '../../api/src/lib/clock';
import { listedWalks, postWalk } from '../../api/src/testing/walks';
import { seriousViolations } from '../testing/accessibility';
import { button, expect, HOME, openTab, pointAt, shown, test } from '../testing/fixtures';
import { pinOn, tapMap } from '../testing/map';
import { pastNotices, placeNoticePin, reviewNotice, upcomingNotices } from '../testing/notice-editor';

const dayInTokyo = (daysAhead: number) =>
  new Date(Date.now() + (9 + 24 * daysAhead) * HOUR_MS).toISOString().slice(0, 10);

test('acceptance 4: a posted notice is under Upcoming, and a neighbour 2 km away sees it', async ({
  addOwner,
  openAs,
}) => {
  const owner = await addOwner({ dog: { name: 'Pochi', cautions: 'Wary of bicycles' } });
  const neighbour = await addOwner({ home: pointAt(2) });
  const page = await openAs(owner, { at: 'walks' });
  await button(page, 'New walk notice').click();
  await page.getByLabel('Start').fill(`${dayInTokyo(1)}T19:00`);
  await page.getByLabel('How long').selectOption('45 min');
  await page.getByLabel('How long').selectOption('30 min');
  await page.getByLabel('Note').fill('<b>Ball</b> & treats');
  expect(await seriousViolations(page)).toEqual([]);
  await reviewNotice(page);
  await expect(pinOn(page)).toBeVisible();
  await expect(shown(page, 'Neighbours will see this exact spot.')).toBeVisible();
  expect(await listedWalks(owner)).toEqual([]);
  await button(page, 'Post notice').click();

  const facts = /Pochi.*Cautions.*Tomorrow, 7:00 PM30 min, until 7:30 PM.*North gate \(approximate\)<b>Ball/;
  await expect(upcomingNotices(page)).toHaveText(facts);
  expect(await seriousViolations(page)).toEqual([]);
  const [posted] = (await owner.call(noticesApi.list)).items;
  expect(posted.startsAt).toBe(`${dayInTokyo(1)}T10:00:00.000Z`);
  expect(metresBetween(posted.point, HOME)).toBeLessThan(600);

  const theirs = await openAs(neighbour);
  await openTab(theirs, 'Walks, 1 new');
  await expect(upcomingNotices(theirs)).toHaveText(facts);
  await expect(theirs.getByRole('tab', { name: 'Walks', exact: true })).toBeVisible();
  await upcomingNotices(theirs).click();
  await expect(pinOn(theirs)).toBeVisible();
  expect(await seriousViolations(theirs)).toEqual([]);
  await button(theirs, 'See Pochi’s page').click();
  await expect(shown(theirs, 'Wary of bicycles')).toBeVisible();
});

test('acceptance 5: a notice that ended a minute ago is under Past, and can be deleted', async ({
  server,
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  await postWalk(owner, 1);
  const endsAt = new Date(Date.now() - MINUTE_MS);
  await server.context.db.update(notices).set({ startsAt: new Date(endsAt.getTime() - HOUR_MS), endsAt });

  const page = await openAs(owner, { at: 'walks' });
  await expect(pastNotices(page)).toHaveText(/North gate/);
  await expect(upcomingNotices(page)).toHaveCount(0);
  await button(page, /^Delete the notice/).click();
  await button(page, 'Delete').click();
  await expect(pastNotices(page)).toHaveCount(0);
  expect(await server.context.db.$count(notices)).toBe(0);
});

test('acceptance 6: a fourth upcoming notice is refused, and nothing is saved', async ({
  server,
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  for (const hours of [24, 48, 72]) await postWalk(owner, hours);
  const page = await openAs(owner, { at: 'edit-walk' });
  await expect(shown(page, 'You already have 3 upcoming notices.')).toBeVisible();
  await reviewNotice(page, 'The fourth');
  await button(page, 'Post notice').click();
  await expect(page.getByRole('alert')).toHaveText(/up to 3 upcoming notices/);
  expect(await server.context.db.$count(notices)).toBe(3);
  await button(page, 'Change something').click();
  await expect(page.getByLabel('Place name')).toHaveValue('The fourth');
});

test('walks start and end on an open screen, and Past empties at once', async ({
  server,
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  const walks = [await postWalk(owner, 1), await postWalk(owner, 2), await postWalk(await addOwner(), 2)];
  const page = await openAs(owner, { at: 'walks' });
  await expect(upcomingNotices(page)).toHaveCount(3);

  await page.clock.setFixedTime(Date.parse(walks[0].startsAt) + MINUTE_MS);
  await expect(upcomingNotices(page).filter({ has: page.getByText('Now', { exact: true }) })).toHaveCount(1);
  await page.clock.setFixedTime(Date.now() + 4 * HOUR_MS);
  await expect(pastNotices(page)).toHaveCount(2);
  await expect(upcomingNotices(page)).toHaveCount(0);

  server.context.clock.advance(4 * HOUR_MS);
  await button(page, 'Delete all').click();
  await button(page, 'Delete').click();
  await expect(pastNotices(page)).toHaveCount(0);
  expect(await server.context.db.$count(notices)).toBe(1);
});

test('an own notice can be edited and cancelled', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  await postWalk(owner, 5);
  const page = await openAs(owner, { at: 'walks' });
  await upcomingNotices(page).click();
  await button(page, 'Edit').click();
  await page.getByLabel('How long').selectOption('1 h 30 min');
  await button(page, 'Review').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Cancel walk')).toBeVisible();
  await expect(shown(page, '1 h 30 min')).toBeVisible();

  await button(page, 'Cancel walk').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel walk' }).click();
  await expect(pastNotices(page)).toHaveText(/Cancelled/);
  await expect(upcomingNotices(page)).toHaveCount(0);
});

test('the place’s name is suggested, never imposed, and an approximate pin needs a landmark', async ({
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  const page = await openAs(owner);
  await button(page, 'Post a walk notice').click();
  const name = page.getByLabel('Place name');
  await page.getByLabel('Start').fill(`${dayInTokyo(9)}T10:00`);
  await button(page, 'Review').click();
  await expect(shown(page, 'Put a pin on the map.')).toBeVisible();
  await expect(shown(page, 'Choose a time within 7 days.')).toBeVisible();
  await page.getByLabel('Start').fill(`${dayInTokyo(2)}T10:00`);

  await button(page, 'Choose on the map').click();
  await tapMap(page);
  await expect(shown(page, 'right by your home')).toBeVisible();
  await button(page, 'Use this spot').click();
  await expect(name).toHaveValue((await owner.call(geoApi.reverse, { query: HOME })).placeName!);
  await button(page, 'Review').click();
  await expect(shown(page, 'Add a landmark to the name.')).toBeVisible();

  await page.route('**/geo/reverse*', (route) => route.abort(), { times: 1 });
  await placeNoticePin(page, 80);
  await expect(name).toHaveValue('');

  await name.fill('Our usual bench');
  await Promise.all([page.waitForResponse('**/geo/reverse*'), placeNoticePin(page, -80)]);
  await button(page, 'Review').click();
  await expect(shown(page, 'Our usual bench')).toBeVisible();
});

test('offline, the list is read from the cache and posting waits with the form kept', async ({
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  await postWalk(await addOwner(), 30, { placeName: 'By the pond' });
  const page = await openAs(owner, { at: 'walks' });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('By the pond');
  await page.route('**/notices**', (route) => route.abort());
  await page.reload();
  await upcomingNotices(page).click();
  await expect(pinOn(page)).toBeVisible();
  await page.goBack();
  await page.unrouteAll();

  await button(page, 'New walk notice').click();
  await reviewNotice(page);
  await page.context().setOffline(true);
  await expect(shown(page, 'can’t be posted yet')).toBeVisible();
  await expect(button(page, 'Post notice')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Post notice').click();
  await expect(upcomingNotices(page)).toHaveCount(2);
});

test('a lost reply makes one notice, with what was typed last', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'edit-walk' });
  await reviewNotice(page);
  await page.route('**/notices', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post notice').click();
  await expect(page.getByRole('alert')).toHaveText(/Can’t reach the server/);

  await page.getByLabel(/back/i).click();
  await page.getByLabel('Note').fill('Puppies for sale');
  await button(page, 'Review').click();
  await button(page, 'Go on anyway').click();
  await button(page, 'Post notice').click();
  await expect(upcomingNotices(page)).toHaveText([/Puppies for sale/]);
});

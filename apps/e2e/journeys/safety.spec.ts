import { blocksApi } from '@buddy/core';
import type { Page } from '@playwright/test';
import { queuedReports } from '../../api/src/testing/moderation';
import { befriend, sayHello } from '../../api/src/testing/socket';
import { postWalk } from '../../api/src/testing/walks';
import { seriousViolations } from '../testing/accessibility';
import { button, expect, MODERATOR_EMAIL, openTab, pointAt, shown, test } from '../testing/fixtures';
import { signInAfresh, type Owner } from '../testing/owners';

const KEN = { nickname: 'Ken', home: pointAt(1.2), dog: { name: 'Rex', firstMeetMemo: 'Ask about prices' } };

async function chooseFromMenu(page: Page, item: string) {
  await button(page, 'More').click();
  await button(page, item).click();
}

/** Where Hana meets Ken: the address to open, and what a report from there must copy. */
const PLACES: Record<string, (hana: Owner, ken: Owner) => Promise<[string, object]>> = {
  'a dog’s page': async (_hana, ken) => [`dogs/${ken.dog.id}`, { dogs: [KEN.dog] }],
  async 'a notice'(_hana, ken) {
    const { id } = await postWalk(ken, 2, { note: 'Bring cash' });
    return [`walks/${id}`, { notice: { note: 'Bring cash' } }];
  },
  async 'a request'(hana, ken) {
    await sayHello(ken, hana, 'Want one?');
    return ['chats', { messages: [{ body: 'Want one?' }] }];
  },
  'a chat': async (hana, ken) => [`chats/${await befriend(ken, hana)}`, { messages: [{ body: 'Hi!' }] }],
};

for (const [place, meet] of Object.entries(PLACES)) {
  test(`a report from ${place} reaches moderators and hides the owner`, async ({
    server,
    addOwner,
    openAs,
  }) => {
    const [hana, ken] = [await addOwner(), await addOwner(KEN)];
    const [at, evidence] = await meet(hana, ken);
    const page = await openAs(hana, { at });

    await chooseFromMenu(page, 'Report');
    await expect(shown(page, /Moderators will see your report.*also blocks/)).toBeVisible();
    await page.getByRole('radio', { name: 'Harassment' }).click();
    await page.getByLabel('Details (optional)').fill('Would not stop');
    await button(page, 'Report and block').click();

    await expect(shown(page, 'Reported and blocked.')).toBeVisible();
    await expect(shown(page, 'Rex')).toHaveCount(0);
    await openTab(page, 'Nearby');
    await expect(shown(page, 'No walk friends within 3 km yet')).toBeVisible();
    expect(await queuedReports(await signInAfresh(server.url, MODERATOR_EMAIL))).toMatchObject([
      { reason: 'harassment', detail: 'Would not stop', targetDogId: ken.dog.id, evidence },
    ]);
  });
}

for (const place of ['a dog’s page', 'a notice', 'a chat']) {
  test(`${place} that has gone can still be reported, with no word of the block`, async ({
    server,
    addOwner,
    openAs,
  }) => {
    const [hana, ken] = [await addOwner(), await addOwner(KEN)];
    const [at, evidence] = await PLACES[place](hana, ken);
    const page = await openAs(hana, { at });
    await expect(button(page, 'More')).toBeVisible();
    await page.context().setOffline(true);
    await expect(shown(page, /You’re offline/)).toBeVisible();
    await ken.call(blocksApi.add, { body: { userId: hana.id } });
    await page.context().setOffline(false);

    await expect(shown(page, /no longer (available|up)/)).toBeVisible();
    await expect(shown(page, /block/i)).toHaveCount(0);
    await button(page, 'Report Ken').click();
    await page.getByRole('radio', { name: 'Harassment' }).click();
    await button(page, 'Report and block').click();
    await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();
    expect(await queuedReports(await signInAfresh(server.url, MODERATOR_EMAIL))).toMatchObject([
      { evidence },
    ]);
  });
}

test('a half-written report outlasts the request that it is about', async ({ server, addOwner, openAs }) => {
  const [hana, ken] = [await addOwner(), await addOwner(KEN)];
  await sayHello(ken, hana, 'Want one?');
  const page = await openAs(hana, { at: 'chats' });
  await chooseFromMenu(page, 'Report');
  await page.getByLabel('Details (optional)').fill('Selling puppies');
  await ken.call(blocksApi.add, { body: { userId: hana.id } });
  await expect(shown(page, 'No chats yet')).toBeVisible();

  await page.getByRole('radio', { name: 'Harassment' }).click();
  await button(page, 'Report and block').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await queuedReports(await signInAfresh(server.url, MODERATOR_EMAIL))).toMatchObject([
    { detail: 'Selling puppies', evidence: { messages: [{ body: 'Want one?' }] } },
  ]);
});

test('a report needs a reason, and its text outlasts a failure and a slip of the thumb', async ({
  addOwner,
  openAs,
}) => {
  const [hana, ken] = [await addOwner(), await addOwner(KEN)];
  const page = await openAs(hana, { at: `dogs/${ken.dog.id}` });
  await chooseFromMenu(page, 'Report');
  await page.getByLabel('Details (optional)').fill('A long story');
  await button(page, 'Report and block').click();
  await expect(shown(page, 'Please choose one.')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);

  await page.getByRole('radio', { name: 'Fake profile' }).click();
  await page.route('**/reports', (route) => route.abort(), { times: 1 });
  await button(page, 'Report and block').click();
  await expect(shown(page, 'Can’t reach the server.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Details (optional)')).toHaveValue('A long story');

  await button(page, 'Report and block').click();
  await expect(shown(page, 'Reported and blocked.')).toBeVisible();
});

test('a blocked owner leaves Nearby at once, and comes back when unblocked in Settings', async ({
  addOwner,
  openAs,
}) => {
  const hana = await addOwner();
  await addOwner(KEN);
  const page = await openAs(hana);
  await shown(page, 'Rex').click();
  // The card does not know the owner's name.
  await expect(button(page, 'Say hello')).toBeVisible();
  await chooseFromMenu(page, 'Block');
  await expect(shown(page, 'Block Ken?')).toBeVisible();
  await button(page, 'Block').click();
  await expect(shown(page, 'No walk friends within 3 km yet')).toBeVisible();

  await openTab(page, 'Me');
  await button(page, 'Settings').click();
  await button(page, /Blocked/).click();
  await expect(button(page, 'Unblock Ken')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, 'Unblock Ken').click();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'You haven’t blocked anyone')).toBeVisible();

  await page.goBack();
  await expect(button(page, /Nickname/)).toBeVisible();
  await page.goBack();
  await openTab(page, 'Nearby');
  await expect(shown(page, 'Rex')).toBeVisible();
});

test('blocking from a request takes it and its badge away', async ({ addOwner, openAs }) => {
  const [hana, ken] = [await addOwner(), await addOwner(KEN)];
  await sayHello(ken, hana, 'Want one?');
  const page = await openAs(hana, { at: 'chats' });
  await expect(page.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await chooseFromMenu(page, 'Block');
  await button(page, 'Block').click();

  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await expect(shown(page, 'Want one?')).toHaveCount(0);
  expect((await hana.call(blocksApi.list)).items).toMatchObject([{ userId: ken.id }]);
});

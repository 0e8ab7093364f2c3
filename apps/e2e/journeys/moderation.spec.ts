import { accountApi, dogsApi } from '@buddy/core';
import type { Locator, Page } from '@playwright/test';
import { handInProof, report } from '../../api/src/testing/moderation';
import { befriend, connect } from '../../api/src/testing/socket';
import { seriousViolations } from '../testing/accessibility';
import { button, expect, MODERATOR_EMAIL, shown, test } from '../testing/fixtures';
import { signInAfresh } from '../testing/owners';

const KEN = { nickname: 'Ken', dog: { name: 'Rex' } };
const cards = (page: Page) => page.getByRole('article');
const proofImage = (page: Page) => page.locator('img[alt="Vaccination proof of Rex"][src^="blob:"]');

async function decideOn(card: Locator, action: string, note?: string) {
  await card.getByRole('button', { name: action }).click();
  const sheet = card.page().getByRole('dialog');
  if (note) await sheet.getByRole('textbox').fill(note);
  await sheet.getByRole('button', { name: action }).click();
  await expect(sheet).toHaveCount(0);
}

test('a moderator with no dog hides a reported one, its owner reads why, and it can be undone', async ({
  server,
  addOwner,
  openAs,
}) => {
  const [hana, ken] = [await addOwner(), await addOwner(KEN)];
  await report(hana, ken, { reason: 'fake', detail: 'The older report' });
  await report(hana, ken, { reason: 'commercial', targetDogId: ken.dog.id });
  const page = await openAs(await signInAfresh(server.url, MODERATOR_EMAIL));
  await button(page, 'Open the moderator console').click();

  await expect(cards(page)).toHaveText([/^Sale, rehoming or breeding/, /^Fake profile/]);
  expect(await seriousViolations(page)).toEqual([]);
  await decideOn(cards(page).first(), 'Hide', 'No sales, please');
  await decideOn(cards(page).filter({ hasText: 'The older report' }), 'Dismiss');
  await expect(shown(page, 'No open reports')).toBeVisible();

  const kens = await openAs(ken, { at: 'me' });
  await expect(shown(kens, 'A moderator has hidden Rex.')).toBeVisible();
  await expect(shown(kens, 'No sales, please')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Handled' }).click();
  const hiding = cards(page).filter({ hasText: `Hidden · ${MODERATOR_EMAIL}` });
  await decideOn(hiding, 'Undo');
  await expect(hiding).toContainText(`Undone · ${MODERATOR_EMAIL}`);
  await kens.reload();
  await expect(shown(kens, 'Rex').first()).toBeVisible();
  await expect(shown(kens, 'A moderator has hidden Rex.')).toHaveCount(0);
});

test('a suspension signs the owner out of an open app, and ends a friend’s chat', async ({
  addOwner,
  openAs,
}) => {
  const [hana, mia, ken] = [await addOwner(), await addOwner(), await addOwner(KEN)];
  await befriend(ken, mia);
  await report(hana, ken);
  const [kens, mias] = [await openAs(ken, { at: 'me' }), await openAs(mia, { at: 'chats' })];
  await expect(shown(kens, 'Ken')).toBeVisible();
  await expect(shown(mias, 'Hi!')).toBeVisible();

  const page = await openAs(await addOwner({ email: MODERATOR_EMAIL }), { at: 'me' });
  await button(page, 'Moderator console').click();
  await decideOn(cards(page), 'Suspend');
  await expect(shown(kens, /has been suspended/)).toBeVisible();
  await expect(shown(mias, 'No chats yet')).toBeVisible();
});

test('a rejected proof shows its note, and only the proof on screen can be approved', async ({
  server,
  addOwner,
  openAs,
}) => {
  const ken = await addOwner(KEN);
  await handInProof(ken);
  const page = await openAs(await signInAfresh(server.url, MODERATOR_EMAIL), { at: 'moderation' });
  await page.getByRole('radio', { name: 'Proofs' }).click();
  await expect(proofImage(page)).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);

  await handInProof(ken);
  await decideOn(cards(page), 'Approve');
  await expect(shown(page, 'Please look at it again.')).toBeVisible();
  await decideOn(cards(page), 'Reject', 'The date is cut off');
  await expect(shown(page, 'No proofs to check')).toBeVisible();
  const kens = await openAs(ken, { at: 'me' });
  await expect(shown(kens, 'Proof rejected')).toBeVisible();
  await expect(shown(kens, 'The date is cut off')).toBeVisible();

  await handInProof(ken);
  await page.getByRole('radio', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: 'Proofs' }).click();
  await decideOn(cards(page), 'Approve');
  expect((await ken.call(dogsApi.mine)).items).toMatchObject([{ proofStatus: 'verified' }]);

  await page.getByLabel(/back/i).click();
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('markup, quotes, emoji and right-to-left text stay text', async ({ server, addOwner, openAs }) => {
  const nickname = '<b>"K"</b> {{name}}';
  const texts = {
    name: "$t(common.ok) '🐕‍🦺'",
    cautions: '<img src=x onerror="document.title=1"> &amp;',
    message: 'مرحبا بالعالم <i>שלום</i>',
    detail: "</div><script>document.title=1</script>'; --",
  };
  const [hana, ken] = [
    await addOwner(),
    await addOwner({ nickname, dog: { name: texts.name, cautions: texts.cautions } }),
  ];
  const conversationId = await befriend(ken, hana);
  await (await connect(server.url, ken)).say(conversationId, texts.message);
  await report(hana, ken, { conversationId, detail: texts.detail });

  const page = await openAs(await signInAfresh(server.url, MODERATOR_EMAIL), { at: 'moderation' });
  for (const text of [nickname, ...Object.values(texts)]) await expect(cards(page)).toContainText(text);
  await expect(cards(page).locator('b, i, script, img[src="x"]')).toHaveCount(0);
  await expect(shown(page, texts.message)).toHaveCSS('direction', 'rtl');
  for (const [action, name] of [
    ['Hide', texts.name],
    ['Suspend', nickname],
  ]) {
    await button(page, action).click();
    await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(`${action} ${name}?`);
    await button(page, 'Close').click();
  }
});

test('an owner who opens the console’s address gets the app', async ({ addOwner, openAs }) => {
  const page = await openAs(await addOwner(), { at: 'moderation' });
  await expect(shown(page, 'No walk friends within 3 km yet')).toBeVisible();
  await expect(shown(page, 'Moderator console')).toHaveCount(0);
});

test('in a web view, the page takes the token from its host and stores nothing of it', async ({
  server,
  addOwner,
  openAs,
}) => {
  const moderator = await signInAfresh(server.url, MODERATOR_EMAIL);
  const objectKey = await handInProof(await addOwner(KEN));
  const signals: string[] = [];
  const addresses: string[] = [];
  const caching = new Set<string>();
  const page = await openAs(null, {
    at: 'moderation/embedded',
    async before(page) {
      page.on('request', (request) => addresses.push(request.url()));
      page.on(
        'response',
        (reply) => reply.url().includes(objectKey) && caching.add(reply.headers()['cache-control']),
      );
      await page.exposeFunction('tellHost', (signal: string) => signals.push(signal));
      await page.addInitScript('window.ReactNativeWebView = { postMessage: tellHost }');
    },
  });
  await expect.poll(() => signals).toEqual(['ready']);
  const detail = { token: moderator.token, theme: 'dark', language: 'en' };
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('buddy-handover', { detail })), detail);

  await page.getByRole('radio', { name: 'Proofs' }).click();
  await expect(proofImage(page)).toBeVisible();
  expect([...caching]).toEqual(['no-store']);
  const stored = JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => ({ ...sessionStorage })),
  ]);
  for (const secret of [moderator.token, objectKey, 'Rex']) expect(stored).not.toContain(secret);
  expect(addresses.join()).not.toContain(moderator.token);

  await moderator.call(accountApi.signOut);
  await page.getByRole('checkbox', { name: 'Handled' }).click();
  await expect.poll(() => signals).toEqual(['ready', 'refused']);
});

import { accountApi, chatApi, requestsApi } from '@buddy/core';
import type { Page } from '@playwright/test';
import { befriend, connect, sayHello } from '../../api/src/testing/socket';
import { seriousViolations } from '../testing/accessibility';
import { button, expect, openTab, pointAt, shown, test as base } from '../testing/fixtures';
import type { Owner } from '../testing/owners';

const test = base.extend<{ hana: Owner; ken: Owner }>({
  hana: ({ addOwner }, use) => addOwner({ dog: { name: 'Mugi', cautions: 'Afraid of bicycles' } }).then(use),
  ken: ({ addOwner }, use) =>
    addOwner({ nickname: 'Ken', home: pointAt(1.2), dog: { name: 'Sora', cautions: 'Pulls hard' } }).then(
      use,
    ),
});

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const bubble = (page: Page, label: string) => page.getByRole('group', { name: label, exact: true });

async function write(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

async function stored(owner: Owner, id: string) {
  const { items } = await owner.call(chatApi.messages, { params: { id }, query: {} });
  return items.map(({ body }) => body).reverse();
}

test('acceptance 7: an accepted hello opens a chat, and a message arrives within 3 s', async ({
  openAs,
  hana,
  ken,
}) => {
  const a = await openAs(hana, { at: `dogs/${ken.dog.id}` });
  const b = await openAs(ken, { at: 'chats' });
  await expect(shown(b, 'No chats yet')).toBeVisible();

  await button(a, 'Say hello').click();
  await expect(a.getByRole('dialog').getByText('Pulls hard')).toBeVisible();
  await write(a, 'Hi!');
  await expect(shown(b, 'Afraid of bicycles')).toBeVisible();
  await expect(b.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  expect(await seriousViolations(b)).toEqual([]);

  await button(b, 'Accept').click();
  await expect(bubble(b, 'Hana: Hi!')).toBeVisible();
  await button(a, 'Open chat').click();
  await expect(bubble(a, 'You: Hi!')).toBeVisible();

  await write(a, 'Park at <b>six</b>?');
  await expect(bubble(b, 'Hana: Park at <b>six</b>?')).toBeVisible({ timeout: 3000 });
  await expect(bubble(a, 'You: Park at <b>six</b>?')).toBeVisible();
  await expect(shown(a, /· (Sent|Read)$|^Sending/)).toHaveText([/· Read$/]);
  expect(await seriousViolations(a)).toEqual([]);
});

test('acceptance 8: a pending request disables Say hello', async ({ openAs, hana, ken }) => {
  const a = await openAs(hana, { at: `dogs/${ken.dog.id}` });
  const b = await openAs(ken, { at: `dogs/${hana.dog.id}` });
  await button(a, 'Say hello').click();
  await write(a, 'Hi!');
  await expect(button(a, 'Request pending')).toBeDisabled();
  await a.reload();
  await expect(button(a, 'Request pending')).toBeDisabled();
  await expect(button(a, 'Say hello')).toBeHidden();

  await button(b, 'Answer request').click();
  await button(b, 'Decline').click();
  await b.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();
  await expect(button(a, /^Ask again: /)).toBeDisabled();
});

test('acceptance 9: a block hides both from Nearby and refuses the next message', async ({
  openAs,
  hana,
  ken,
}) => {
  const id = await befriend(hana, ken);
  const [a, b] = [await openAs(hana), await openAs(ken)];
  await expect(button(a, /Sora/)).toBeVisible();
  await expect(button(b, /Mugi/)).toBeVisible();
  for (const page of [a, b]) {
    await openTab(page, 'Chats');
    await button(page, /Hi!/).click();
  }
  await write(a, 'Before');
  await expect(bubble(b, 'Hana: Before')).toBeVisible();

  await button(b, 'More').click();
  await button(b, 'Block').click();
  await expect(shown(b, 'Block Hana?')).toBeVisible();
  await button(b, 'Block').click();
  await expect(shown(b, 'No chats yet')).toBeVisible();

  await write(a, 'After');
  await expect(shown(a, 'Not sent. This chat is closed to new messages.')).toBeVisible();
  await expect(button(a, 'Retry')).toBeVisible();
  await a.goto(`./chats/${id}`);
  await expect(shown(a, 'This chat is no longer available')).toBeVisible();
  await expect(shown(a, /block/i)).toBeHidden();

  await button(a, 'Back').last().click();
  for (const page of [a, b]) {
    await openTab(page, 'Nearby');
    await expect(shown(page, 'No walk friends within 3 km yet')).toBeVisible();
  }
});

test('acceptance 11: a message written offline is delivered once', async ({ openAs, hana, ken }) => {
  const id = await befriend(hana, ken);
  const [a, b] = [await openAs(hana, { at: `chats/${id}` }), await openAs(ken, { at: `chats/${id}` })];
  await expect(bubble(a, 'You: Hi!')).toBeVisible();

  await a.context().setOffline(true);
  await expect(shown(a, /You’re offline/)).toBeVisible();
  await write(a, 'On my way');
  await expect(shown(a, 'Will be sent when you’re connected')).toBeVisible();
  await write(b, 'Where are you?');
  await expect.poll(() => stored(ken, id)).toEqual(['Hi!', 'Where are you?']);

  await a.context().setOffline(false);
  await expect(bubble(b, 'Hana: On my way')).toHaveCount(1);
  await expect(bubble(a, 'Ken: Where are you?')).toHaveCount(1);
  await expect(bubble(a, 'You: On my way')).toHaveCount(1);
  expect(await stored(ken, id)).toEqual(['Hi!', 'Where are you?', 'On my way']);
});

test('unsent messages survive closing the app, and go out in order', async ({ openAs, hana, ken }) => {
  const id = await befriend(hana, ken);
  const a = await openAs(hana, { at: `chats/${id}` });
  await expect(bubble(a, 'You: Hi!')).toBeVisible();
  const context = a.context();
  await context.setOffline(true);
  await expect(shown(a, /You’re offline/)).toBeVisible();
  for (const text of ['One', 'Two', 'Three']) await write(a, text);
  await expect(bubble(a, 'You: Three')).toBeVisible();
  await a.close();

  await context.setOffline(false);
  await (await context.newPage()).goto('./');
  await expect.poll(() => stored(ken, id)).toEqual(['Hi!', 'One', 'Two', 'Three']);
});

test('half a message is still in its field after a restart, and gone once sent', async ({
  openAs,
  hana,
  ken,
}) => {
  const id = await befriend(hana, ken);
  const a = await openAs(hana, { at: `chats/${id}` });
  await field(a).pressSequentially('At the north g');
  await a.reload();
  await expect(field(a)).toHaveValue('At the north g');

  await button(a, 'Send').click();
  await expect.poll(() => stored(ken, id)).toEqual(['Hi!', 'At the north g']);
  await a.reload();
  await expect(field(a)).toHaveValue('');
});

test('offline, a hello is held back and its text is kept; it can be withdrawn later', async ({
  openAs,
  hana,
  ken,
}) => {
  const a = await openAs(hana, { at: `dogs/${ken.dog.id}` });
  await button(a, 'Say hello').click();
  await field(a).fill('Hello from Mugi');
  await a.context().setOffline(true);
  await expect(shown(a, /Your message will stay here/)).toBeVisible();
  await expect(button(a, 'Send')).toBeDisabled();
  await a.context().setOffline(false);
  await button(a, 'Send').click();
  const incoming = async () => (await ken.call(requestsApi.list, { query: {} })).items;
  await expect.poll(incoming).toMatchObject([{ message: 'Hello from Mugi' }]);

  await a.goto('./chats');
  await button(a, 'Withdraw').click();
  await a.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(shown(a, /^Withdrawn/)).toBeVisible();
  expect(await incoming()).toEqual([]);
});

test('alerts follow their toggles, while badges always show', async ({
  server,
  openAs,
  addOwner,
  hana,
  ken,
}) => {
  const id = await befriend(hana, ken);
  await ken.call(accountApi.change, { body: { notifyRequests: false } });
  const b = await openAs(ken, { at: 'chats' });
  await expect(button(b, /Hi!/)).toBeVisible();

  await sayHello(await addOwner(), ken);
  await expect(b.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expect(button(b, 'Accept')).toBeVisible();
  expect(await shown(b, 'A neighbour said hello').count()).toBe(0);

  const link = await connect(server.url, hana);
  await link.say(id, 'Are you out?');
  await button(b, 'Open').click();
  await expect(bubble(b, 'Hana: Are you out?')).toBeVisible();
  await expect.poll(() => ken.call(accountApi.badges)).toMatchObject({ messages: 0 });

  await b.goBack();
  await expect(b.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await link.say(id, 'Still there?');
  await expect(b.getByRole('tab', { name: 'Chats, 2 new' })).toBeVisible();
});

test('older messages load on scrolling up, and the page holds them oldest first', async ({
  server,
  openAs,
  hana,
  ken,
}) => {
  const id = await befriend(hana, ken);
  const link = await connect(server.url, hana);
  for (let number = 1; number <= 70; number++) await link.say(id, `Message ${number}`);
  const b = await openAs(ken, { at: `chats/${id}` });
  await expect(bubble(b, 'Hana: Message 70')).toBeInViewport();

  await bubble(b, 'Hana: Message 70').hover();
  await expect(async () => {
    await b.mouse.wheel(0, -800);
    await expect(bubble(b, 'Hana: Hi!')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  const numbered = Array.from({ length: 70 }, (_, index) => `Message ${index + 1}`);
  await expect(b.getByRole('log').getByRole('group')).toHaveText(['Hi!', ...numbered]);
  await write(b, 'Caught up');
  await expect(bubble(b, 'You: Caught up')).toBeInViewport();
});

import { accountApi } from '@buddy/core';
import { seriousViolations } from '../testing/accessibility';
import { button, expect, openTab, shown, test } from '../testing/fixtures';

test('a nickname is checked, warned about, kept from a slip and saved', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner);
  await openTab(page, 'Me');
  await button(page, /Settings/).click();
  await button(page, /Nickname/).click();
  const field = page.getByRole('textbox', { name: 'Nickname' });

  await field.fill('H');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use at least 2 characters.')).toBeVisible();

  await field.fill('Puppies for SALE');
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await field.fill('Hanako');
  await button(page, 'Save').click();
  await expect(button(page, /Nickname.*Hanako/)).toBeVisible();
  expect(await owner.call(accountApi.read)).toMatchObject({ nickname: 'Hanako' });
});

test('each switch saves its own alert, and goes back when offline', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'settings' });
  const toggle = (name: string) => page.getByRole('switch', { name });
  await expect(shown(page, 'Nothing arrives while it is closed.')).toBeVisible();

  for (const name of ['Friend requests', 'Walk notices nearby']) {
    // Going offline before a reply has landed would undo its switch.
    const saved = page.waitForEvent('requestfinished', (request) => request.method() === 'PATCH');
    await toggle(name).click();
    await saved;
  }
  await expect
    .poll(() => owner.call(accountApi.read))
    .toMatchObject({ notifyRequests: false, notifyChat: true, notifyNotices: false });

  await page.context().setOffline(true);
  await toggle('Chat messages').click();
  await expect(shown(page, 'Check your connection')).toBeVisible();
  await expect(toggle('Chat messages')).toBeChecked();
  await expect(toggle('Friend requests')).not.toBeChecked();
});

test('the theme and the language apply at once, and outlast a restart', async ({ addOwner, openAs }) => {
  const page = await openAs(await addOwner(), { at: 'settings', colorScheme: 'light' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  const label = page.getByText('ホームエリア', { exact: true });
  await expect(label).toHaveCSS('color', 'rgb(255, 255, 255)');

  await page.reload();
  await expect(label).toHaveCSS('color', 'rgb(255, 255, 255)');
  expect(await seriousViolations(page)).toEqual([]);
});

test('Settings leads to the pledge, the data that is kept and the credits', async ({ addOwner, openAs }) => {
  const page = await openAs(await addOwner(), { at: 'settings' });
  await expect(button(page, /Contact us.*help@example.com/)).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);

  for (const [row, text] of [
    [/The pledge/, 'breeding, rehoming, sales'],
    [/Your data/, 'Two things are kept'],
    [/Data credits/, 'CC BY 4.0'],
  ] as const) {
    await button(page, row).click();
    await expect(shown(page, text)).toBeVisible();
    expect(await seriousViolations(page)).toEqual([]);
    await page.goBack();
  }
});

test('signing out ends the token and leaves nothing of the account behind', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'settings' });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(owner.email);

  await button(page, /Sign out/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Email me a code')).toBeVisible();
  await expect.poll(stored).not.toContain(owner.id);
  await expect.poll(async () => (await owner.send(accountApi.read)).status).toBe(401);
});

test('a crash offers a restart, which gets past a bad saved reply', async ({ addOwner, openAs }) => {
  const page = await openAs(await addOwner(), {
    at: 'about/pledge',
    before: (page) =>
      page.route('**/me', async (route) => {
        const account = await (await route.fetch()).json();
        await route.fulfill({ json: { ...account, pledgeAcceptedAt: 'never' } });
      }),
  });
  await expect(shown(page, 'Something went wrong')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Restart').click();
  await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();
  await page.goto('./about/pledge');
  await expect(shown(page, 'You accepted this on')).toBeVisible();
});

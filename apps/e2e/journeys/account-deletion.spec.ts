import { accountApi } from '@buddy/core';
import { befriend } from '../../api/src/testing/socket';
import { seriousViolations } from '../testing/accessibility';
import { button, expect, shown, test } from '../testing/fixtures';
import { signInAfresh } from '../testing/owners';
import { signInByEmail } from '../testing/sign-in';

test('an account is deleted after a confirmation, and its email can start afresh', async ({
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'settings' });
  await button(page, /Delete account/).click();
  await expect(shown(page, 'Two things are kept')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, 'Keep my account').click();
  expect((await owner.send(accountApi.read)).status).toBe(200);

  await button(page, /Delete account/).click();
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  expect((await owner.send(accountApi.read)).status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.id);

  await signInByEmail(page, owner.email);
  await expect(page.getByLabel('Nickname')).toHaveValue('');
});

test('someone who never added a dog can delete their account too', async ({ server, openAs }) => {
  const newcomer = await signInAfresh(server.url);
  const page = await openAs(newcomer);
  await button(page, 'Delete my account instead').click();
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  expect((await newcomer.send(accountApi.read)).status).toBe(401);
});

test('an open chat closes, and loses its name, when the other owner leaves', async ({ addOwner, openAs }) => {
  const [zelda, friend] = [await addOwner({ nickname: 'Zelda' }), await addOwner()];
  const page = await openAs(friend, { at: `chats/${await befriend(zelda, friend)}` });
  await expect(shown(page, 'Zelda').first()).toBeVisible();

  await zelda.call(accountApi.remove);
  await expect(shown(page, 'This chat is closed')).toBeVisible();
  await expect(shown(page, 'Deleted user').first()).toBeVisible();
  await expect(shown(page, 'Hi!').first()).toBeVisible();
  await expect(shown(page, 'Zelda')).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

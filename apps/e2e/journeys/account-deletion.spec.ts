import { accountApi } from '@buddy/core';
import { seriousViolations } from '../testing/accessibility';
import { button, expect, shown, test } from '../testing/fixtures';
import { signUp } from '../testing/owners';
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
  const newcomer = await signUp(server.url);
  const page = await openAs(newcomer);
  await button(page, 'Delete my account instead').click();
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  expect((await newcomer.send(accountApi.read)).status).toBe(401);
});

import { accountApi } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { seriousViolations } from '../testing/accessibility';
import { button, expect, shown, test } from '../testing/fixtures';
import { chooseNickname, signInByEmail } from '../testing/sign-in';

test('onboarding resumes where it was left', async ({ openAs }) => {
  const page = await openAs(null);
  await expect(button(page, 'Email me a code')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await signInByEmail(page, 'Mia@Example.com ');

  await chooseNickname(page, 'M');
  await expect(shown(page, 'Use at least 2 characters.')).toBeVisible();
  await chooseNickname(page, 'Mia');
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByLabel('Nickname')).toHaveValue('Mia');
});

test('a token that no longer works leads to Welcome, and leaves nothing cached', async ({
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'me' });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Hana');

  // An open app would hear of it on its socket, and a reload would then clear the message.
  await page.goto('about:blank');
  await owner.call(accountApi.signOut);
  await page.goto('./me');
  await expect(shown(page, 'Your sign-in has ended.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Hana');
});

test('a suspended owner is signed out and told why', async ({ server, addOwner, openAs }) => {
  const owner = await addOwner();
  await server.context.db.execute(sql`update users set status = 'suspended'`);
  const page = await openAs(owner);
  await expect(shown(page, /has been suspended.*help@example\.com/)).toBeVisible();
});

test('a token is renewed once half of its life has passed', async ({ server, addOwner, openAs }) => {
  const owner = await addOwner();
  const { iat, exp } = JSON.parse(Buffer.from(owner.token.split('.')[1], 'base64url').toString());
  const later = (exp - iat) * 0.6 * 1000;
  server.context.clock.advance(later);
  const page = await openAs(owner, { before: (page) => page.clock.setSystemTime(Date.now() + later) });

  const storedToken = () => page.evaluate(() => JSON.parse(localStorage.session).state.token);
  await expect.poll(storedToken).not.toBe(owner.token);
  expect(await storedToken()).toEqual(expect.any(String));
});

import { accountApi } from '@buddy/core';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/clock';
import { createClient } from '../testing/client';
import { dumpTables, suspend } from '../testing/rows';
import { MODERATOR_EMAIL, useTestServer } from '../testing/server';

const server = useTestServer();
const EMAIL = 'hana@example.com';

async function askForCode(email = EMAIL) {
  await server.stranger.call(accountApi.sendCode, { body: { email } });
  return server.codes.at(-1).code;
}

function verify(code, changes = {}) {
  return server.stranger.call(accountApi.verifyCode, {
    body: { email: EMAIL, code, pledgeAccepted: true, ...changes },
  });
}

const otherThan = (code) => (code === '123456' ? '654321' : '123456');

describe('codes', () => {
  test('open an account once, and the same one again whatever the spelling', async () => {
    const first = await verify(await askForCode());
    expect(first.user).toMatchObject({
      email: EMAIL,
      nickname: null,
      homePoint: null,
      onboarded: false,
      role: 'owner',
    });
    expect(await createClient(server.url, first.token).call(accountApi.read)).toEqual(first.user);

    const code = await askForCode(' Hana@Example.COM ');
    const fullWidth = [...code].map((digit) => String.fromCodePoint(0xff10 + Number(digit))).join(' ');
    expect((await verify(fullWidth)).user.id).toBe(first.user.id);
  });

  test('need the pledge, and outlast its refusal', async () => {
    const code = await askForCode();
    await expect(verify(code, { pledgeAccepted: false })).rejects.toMatchObject({ code: 'pledge_required' });
    expect(await dumpTables(server)).not.toContain('users ');
    await verify(code);
  });

  test('are stored hashed, like the address', async () => {
    const code = await askForCode();
    expect(await dumpTables(server)).not.toMatch(new RegExp(`\\b${code}\\b|hana@`));
  });

  test('work once, also when tried at the same moment', async () => {
    const code = await askForCode();
    const results = await Promise.allSettled([verify(code), verify(code), verify(code)]);
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    await expect(verify(code)).rejects.toMatchObject({ status: 400, code: 'code_expired' });
  });

  test('work only for their own address, and only the latest', async () => {
    const [earlier, latest] = [await askForCode(), await askForCode()];
    await expect(verify(latest, { email: 'ken@example.com' })).rejects.toMatchObject({ status: 400 });
    await expect(verify(earlier)).rejects.toMatchObject({ code: 'wrong_code' });
  });

  test('last 10 minutes', async () => {
    const code = await askForCode();
    server.clock.advance(9.5 * MINUTE_MS);
    await expect(verify(otherThan(code))).rejects.toMatchObject({ code: 'wrong_code' });
    server.clock.advance(0.5 * MINUTE_MS);
    await expect(verify(code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('allow 5 tries, however fast they come', async () => {
    const code = await askForCode();
    const guesses = await Promise.all(
      Array.from({ length: 9 }, () => verify(otherThan(code)).catch((error) => error)),
    );
    expect(guesses.filter((error) => error.code === 'wrong_code')).toHaveLength(5);
    await expect(verify(code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('are never 000000 outside the demo', async () => {
    await expect(verify('000000')).rejects.toMatchObject({ status: 400 });
    await askForCode();
    await expect(verify('000000')).rejects.toMatchObject({ code: 'wrong_code' });
  });

  test('are limited per email by the hour and by the day', async () => {
    for (let hour = 0; hour < 3; hour++) {
      for (let sent = 0; sent < 5; sent++) await askForCode();
      await expect(askForCode()).rejects.toMatchObject({ status: 429, code: 'too_often' });
      server.clock.advance(HOUR_MS);
    }
    await expect(askForCode()).rejects.toMatchObject({ status: 429 });
    await askForCode('ken@example.com');
    server.clock.advance(DAY_MS);
    await askForCode();
  });

  test('are limited per address, whatever it claims to forward', async () => {
    const ask = (index) =>
      server.stranger.send(
        accountApi.sendCode,
        { body: { email: `owner${index}@example.com` } },
        { 'x-forwarded-for': `192.0.2.${index}` },
      );
    for (let index = 0; index < 30; index++) expect((await ask(index)).status).toBe(204);
    expect((await ask(30)).status).toBe(429);
  });
});

describe('tokens', () => {
  test('expire after 30 days unless renewed', async () => {
    const hana = await server.signIn();
    server.clock.advance(29 * DAY_MS);
    const { token } = await hana.call(accountApi.renewToken);
    server.clock.advance(2 * DAY_MS);
    await server.context.jobs.runDue();
    await expect(hana.call(accountApi.read)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    expect((await createClient(server.url, token).call(accountApi.read)).id).toBe(hana.id);
  });

  test('stop at sign-out, renewed ones too, while another device stays signed in', async () => {
    const [phone, laptop] = [await server.signIn(EMAIL), await server.signIn(EMAIL)];
    const renewed = createClient(server.url, (await phone.call(accountApi.renewToken)).token);
    await phone.call(accountApi.signOut);
    for (const ended of [phone, renewed]) expect((await ended.send(accountApi.read)).status).toBe(401);
    await laptop.call(accountApi.read);
    await expect
      .poll(() => server.events)
      .toEqual([{ type: 'signed-out', signInId: decodeJwt(phone.token).sid }]);
  });

  test('must carry our signature', async () => {
    const claims = decodeJwt((await server.signIn()).token);
    const foreign = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32));
    for (const token of [undefined, 'nonsense', foreign, new UnsecuredJWT(claims).encode()]) {
      expect((await createClient(server.url, token).send(accountApi.read)).status).toBe(401);
    }
  });

  test('of a suspended account get 403, and so does signing in again', async () => {
    const hana = await server.signIn(EMAIL);
    await suspend(server, hana);
    await expect(hana.call(accountApi.read)).rejects.toMatchObject({ status: 403, code: 'suspended' });
    await expect(verify(await askForCode())).rejects.toMatchObject({ status: 403, code: 'suspended' });
  });
});

test('MODERATOR_EMAILS grants the role', async () => {
  expect((await (await server.signIn(MODERATOR_EMAIL)).call(accountApi.read)).role).toBe('moderator');
});

test('expired codes, sign-ins and counters are cleared away', async () => {
  await server.signIn();
  await askForCode();
  server.clock.advance(31 * DAY_MS);
  await server.context.jobs.runDue();
  expect(await dumpTables(server, ['users', 'secrets', 'job_runs'])).toBe('');
});

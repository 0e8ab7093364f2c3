import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { accountApi } from '@buddy/core';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { useTestServer } from '../testing/server';

const inbox = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('gone') ? new Error(`No ${address}`) : null),
  async onData(stream, { envelope }, done) {
    inbox.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, raw: await text(stream) });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const server = useTestServer({
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  MAIL_FROM: 'Dog Walking Buddy <codes@example.com>',
});

test('a code sent by SMTP signs in', async () => {
  expect((await server.stranger.call(accountApi.serverInfo)).codeDelivery).toBe('email');
  await server.stranger.call(accountApi.sendCode, { body: { email: 'hana@example.com' } });
  const { raw, ...envelope } = inbox.at(-1);
  expect(envelope).toEqual({ from: 'codes@example.com', to: 'hana@example.com' });
  const [, code] = /Your sign-in code is (\d{6})/.exec(raw);
  const body = { email: 'hana@example.com', code, pledgeAccepted: true };
  expect((await server.stranger.call(accountApi.verifyCode, { body })).user.email).toBe('hana@example.com');
});

test('it is written in the owner’s language', async () => {
  await server.stranger.call(accountApi.sendCode, { body: { email: 'hana@example.com', language: 'ja' } });
  const [, body] = inbox.at(-1).raw.split('\r\n\r\n');
  expect(Buffer.from(body, 'base64').toString()).toMatch(/確認コードは \d{6} です/);
});

test('a mail that is turned away is reported, and the log does not say to whom', async () => {
  await expect(
    server.stranger.call(accountApi.sendCode, { body: { email: 'gone@example.com' } }),
  ).rejects.toMatchObject({ code: 'mail_failed' });
  expect(server.logLines.join()).toContain('EENVELOPE');
  expect(server.logLines.join()).not.toContain('gone@');
});

test('an address is the only thing of the owner’s in a mail, and cannot add a header or a recipient', async () => {
  const ask = (email) => server.stranger.send(accountApi.sendCode, { body: { email } });
  inbox.length = 0;
  for (const email of [
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com, b@example.com',
    '"<b>Hi</b>" <a@example.com>',
    '🐕@example.com',
    '\u202ea@example.com',
  ]) {
    expect(await (await ask(email)).json()).toEqual({
      code: 'invalid_input',
      message: expect.stringMatching(/^email: /),
    });
  }
  await ask("O'Hara+dogs@example.com");
  expect(inbox).toMatchObject([
    { to: "o'hara+dogs@example.com", raw: expect.stringContaining('text/plain') },
  ]);
});

import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, it listens on loopback and keeps data outside the checkout', () => {
  const settings = readSettings({ PORT: '', SMTP_URL: ' ' });
  expect(settings).toMatchObject({
    PORT: 4280,
    HOST: '127.0.0.1',
    MODERATOR_EMAILS: [],
    TRUSTED_PROXIES: [],
  });
  expect(settings.DATA_DIR).toContain('dog-walking-buddy');
  expect(settings.DATA_DIR).not.toContain(process.cwd());
});

test('moderators are matched as emails are', () => {
  expect(readSettings({ MODERATOR_EMAILS: ' A@Example.com, b@example.com,' }).MODERATOR_EMAILS).toEqual([
    'a@example.com',
    'b@example.com',
  ]);
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['DATA_DIR', { DATA_DIR: '/srv/node_modules/data' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://db' }],
  ['SMTP_URL', { SMTP_URL: 'https://mail.example.com' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://mail.example.com' }],
  ['MODERATOR_EMAILS', { MODERATOR_EMAILS: 'a@example.com,nobody' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['APPLE_PRIVATE_KEY', { APPLE_CLIENT_ID: 'com.example.app' }],
])('a bad %s is named', (name, env) => {
  expect(() => readSettings(env)).toThrow(`${name}:`);
});

test('a secret Mapbox token is refused without being repeated', () => {
  expect(() => readSettings({ MAPBOX_TOKEN: 'sk.hush' })).toThrow(
    /^(?!.*hush).*MAPBOX_TOKEN: must be a public/s,
  );
});

import { expect, test, vi } from 'vitest';
import { identityToken, PROVIDER_SETTINGS, providers } from '../testing/providers';
import { verifyIdentity } from './identity-tokens';
import { readSettings } from './settings';

vi.mock('./provider-addresses', () => import('../testing/providers'));

async function verify(env: Record<string, string>) {
  const input = { provider: 'google', idToken: await identityToken('google'), pledgeAccepted: true } as const;
  return verifyIdentity(readSettings(env), input, new Date());
}

test('a provider that is not configured accepts nothing', async () => {
  await expect(verify({})).rejects.toMatchObject({
    code: 'invalid_identity',
    message: expect.stringContaining('does not offer'),
  });
});

test('keys that cannot be fetched are an outage, and once fetched they outlast one', async () => {
  providers.down = true;
  await expect(verify(PROVIDER_SETTINGS)).rejects.toMatchObject({ code: 'unavailable' });

  for (providers.down of [false, true]) {
    await expect(verify(PROVIDER_SETTINGS)).resolves.toMatchObject({ subject: 'someone' });
  }
});

import { accountApi } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../db/schema';
import { deleteAccount } from '../services/account-deletion';
import { inTransaction } from '../services/context';
import { TEST_DATABASE_URL } from '../testing/databases';
import { decide, report, undo } from '../testing/moderation';
import { untilOneWaits } from '../testing/rows';
import { MODERATOR_EMAIL, useTestServer } from '../testing/server';

describe.runIf(TEST_DATABASE_URL)('a call that meets a deletion under way', () => {
  const server = useTestServer();

  /** Holds the account until the call is waiting for it, and deletes it then. */
  async function duringDeletion({ id }, call) {
    let outcome;
    await inTransaction(server.context, async (context) => {
      await context.db.select().from(users).where(eq(users.id, id)).for('update');
      outcome = call().catch((error) => error);
      await untilOneWaits(server);
      await deleteAccount(context, id);
    });
    return outcome;
  }

  test('signing in opens a new account', async () => {
    const hana = await server.addOwner();
    const again = await duringDeletion(hana, () => server.signIn(hana.email));
    expect(again.id).not.toBe(hana.id);
    expect(await again.call(accountApi.read)).toMatchObject({ email: hana.email, nickname: null });
  });

  test('undoing a decision finds the report gone', async () => {
    const [hana, ken, moderator] = await Promise.all([
      server.addOwner(),
      server.addOwner(),
      server.signIn(MODERATOR_EMAIL),
    ]);
    const filed = await report(ken, hana);
    await decide(moderator, filed, 'hide');
    expect(await duringDeletion(hana, () => undo(moderator, filed))).toMatchObject({ code: 'not_found' });
  });
});

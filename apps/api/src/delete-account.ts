import { emailSchema } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { users } from './db/schema';
import type { Environment } from './lib/settings';
import { StartFailure } from './lib/start-failure';
import { openContext } from './open-context';
import { deleteAccount } from './services/account-deletion';

/** The operator's way to delete an account whose owner cannot sign in, such as a suspended one. */
export async function deleteAccountByEmail(env: Environment, given: string): Promise<void> {
  const { data: email } = emailSchema.safeParse(given);
  if (!email) throw new StartFailure(`"${given}" is not an email address.`);

  const { context, close } = await openContext({ mode: 'serve', env });
  try {
    const [user] = await context.db.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (!user) throw new StartFailure(`No account has the address ${email}.`);
    await deleteAccount(context, user.id);
  } finally {
    await close();
  }
}

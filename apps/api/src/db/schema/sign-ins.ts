import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

/** A token works only while its row is here. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (signIn) => [index('sign_ins_by_user').on(signIn.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const oauthProvider = pgEnum('oauth_provider', ['apple', 'google']);

export const oauthIdentities = pgTable(
  'oauth_identities',
  {
    provider: oauthProvider().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Apple's, encrypted. It is kept only to be revoked when the account is deleted. */
    refreshToken: text(),
  },
  (identity) => [
    primaryKey({ columns: [identity.provider, identity.subject] }),
    index('oauth_identities_by_user').on(identity.userId),
  ],
);

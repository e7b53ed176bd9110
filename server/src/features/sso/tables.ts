import { boolean, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { agencies, agencyRecordColumns } from '../agencies/tables';
import { talent } from '../talent/tables';

export const ssoProviders = pgTable('sso_providers', {
  agencyId: uuid()
    .primaryKey()
    .references(() => agencies.id),
  issuer: text().notNull(),
  clientId: text().notNull(),
  clientSecret: text().notNull(),
  trustEmails: boolean().notNull().default(false),
});

/** Who a person is to their agency's provider, from their first sign-in on. */
export const ssoIdentities = pgTable(
  'sso_identities',
  {
    talentId: uuid()
      .primaryKey()
      .references(() => talent.id),
    agencyId: agencyRecordColumns.agencyId,
    issuer: text().notNull(),
    subject: text().notNull(),
  },
  table => [
    unique('sso_identities_once').on(
      table.agencyId,
      table.issuer,
      table.subject,
    ),
  ],
);

/** A sign-in that is away at the provider. */
export const ssoAttempts = pgTable('sso_attempts', {
  stateHash: text().primaryKey(),
  agencyId: agencyRecordColumns.agencyId,
  verifier: text().notNull(),
  nonce: text().notNull(),
  appRedirectUri: text().notNull(),
  appState: text().notNull(),
  appChallenge: text().notNull(),
  expiresAt: instant().notNull(),
});

/** A finished sign-in that the app has yet to collect. */
export const ssoGrants = pgTable('sso_grants', {
  codeHash: text().primaryKey(),
  appChallenge: text().notNull(),
  /** Null when nobody matched, and then `mismatch` says why. */
  talentId: uuid().references(() => talent.id),
  mismatch: text({
    enum: [
      'not_invited',
      'sso_no_email',
      'sso_email_unverified',
      'sso_other_account',
    ],
  }),
  expiresAt: instant().notNull(),
});

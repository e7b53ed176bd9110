import type { ProviderPerson } from './people';

/** What a provider says of a person, in its ID token or its user info. */
export type ClaimsOf = (
  person: ProviderPerson,
  place: string,
) => Record<string, unknown>;

/** The provider sends only the claims that are named here. */
export const CLAIM_NAMES = [
  'email',
  'email_verified',
  'xms_edov',
  'tid',
  'idp',
  'hd',
];

export const standardClaims: ClaimsOf = ({ email, emailVerified }, place) =>
  place === 'userinfo' ? { email, email_verified: emailVerified } : {};

type Claims = Record<string, unknown>;

/** The email that a provider vouches for, or why there is none. */
export type VouchedEmail =
  | { verifiedEmail: string }
  | { verifiedEmail: null; why: 'sso_no_email' | 'sso_email_unverified' };

/** Entra has no `email_verified`. Its optional `xms_edov` says that the email's domain is verified. */
function verdictIn(claims: Claims): unknown {
  return claims.email_verified ?? claims.xms_edov ?? null;
}

/** Google's documented token has the text `"true"`. */
function isYes(verdict: unknown): boolean {
  return /^(true|1)$/i.test(String(verdict));
}

/** In Entra, `tid` is the directory, and `idp` names any other that the account comes from. */
function isGuest({ tid, idp, acct }: Claims): boolean {
  return (
    typeof tid === 'string' &&
    (String(acct) === '1' || (typeof idp === 'string' && !idp.includes(tid)))
  );
}

/** Plain `toLowerCase` would turn the Kelvin sign into somebody else's k. */
function lowerCased(email: string): string {
  return email.replace(/\p{Lu}/gu, capital => {
    const small = capital.toLowerCase();
    return small.toUpperCase() === capital ? small : capital;
  });
}

/**
 * Whether the ID token says all that the provider will about the email. Okta's leaves
 * `email_verified` to its user info. Entra's user info adds nothing to its token.
 */
export function isEnoughForEmail(idToken: Claims): boolean {
  return (
    'email' in idToken && (verdictIn(idToken) !== null || 'tid' in idToken)
  );
}

/** `trustEmails` stands in for a verdict that the provider does not give. It overrules no "no", and covers no guest. */
export function vouchedEmail(
  idToken: Claims,
  userInfo: Claims | null,
  trustEmails: boolean,
): VouchedEmail {
  const claims = userInfo ?? idToken;
  if (typeof claims.email !== 'string' || !claims.email) {
    return { verifiedEmail: null, why: 'sso_no_email' };
  }
  const verdict = verdictIn(claims) ?? (trustEmails && !isGuest(idToken));
  return isYes(verdict)
    ? { verifiedEmail: lowerCased(claims.email) }
    : { verifiedEmail: null, why: 'sso_email_unverified' };
}

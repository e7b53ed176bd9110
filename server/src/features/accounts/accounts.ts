import { domainToASCII, domainToUnicode } from 'node:url';
import { inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { staff } from '../staff/tables';
import { talent } from '../talent/tables';

// Talent and staff have separate accounts, which share passwords, codes and their limits.

export const ACCOUNT_TABLES = { talent, staff };
export type AccountKind = keyof typeof ACCOUNT_TABLES;

/** What differs between the kinds when someone signs in. */
export interface Accounts<Result> {
  kind: AccountKind;
  /** Runs once a password or a code has proved right, and before anything changes. */
  checkSecondFactor?: (id: string, totp: string | undefined) => Promise<void>;
  startSession: (tx: Database, id: string) => Promise<Result>;
  endSessions: (tx: Database, id: string, spared?: string) => Promise<void>;
  /** Ends whatever else somebody who knew the old password could have set up. */
  afterReset?: (tx: Database, id: string) => Promise<void>;
  /** The answer to the right password of a deactivated account. */
  answerClosed: (id: string, agencyName: string) => Result;
}

export function isOpen(kind: AccountKind): SQL<boolean> {
  return sql`(${ACCOUNT_TABLES[kind].status} in ('invited', 'active'))`;
}

function withDomain(email: string, spell: (domain: string) => string): string {
  return email.replace(/[^@]+$/, domain => spell(domain) || domain);
}

/** `ana@peña.example` as mail servers write it: `ana@xn--pea-8ma.example`. */
export function asciiSpelling(email: string): string {
  return withDomain(email, domainToASCII);
}

/** A browser's email field and a sign-on provider may each send either spelling of a domain. */
export function hasEmail(kind: AccountKind, email: string): SQL {
  return inArray(ACCOUNT_TABLES[kind].email, [
    ...new Set([
      email,
      asciiSpelling(email),
      withDomain(email, domainToUnicode),
    ]),
  ]);
}

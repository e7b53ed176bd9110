import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Drizzle's wrapper quotes the query's parameters, so only what it wraps may be logged. */
export function unwrapped(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? unwrapped(error.cause) : error;
}

/** The name of the constraint that a failed query broke. */
export function brokenConstraint(error: unknown): string | undefined {
  const cause = unwrapped(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

/** SQLSTATEs: connection, rollback, resources, still recovering, operator intervention. */
const TRANSIENT = /^(08|40|53|55000|57)/;

/** Drizzle does not wrap a failure to get a transaction's connection, and pg gives its own no code. */
const NO_CONNECTION =
  /^(connect E|getaddrinfo E|read ECONNRESET|Connection terminated|Query read timeout|timeout exceeded when trying to connect)/;

function isLostConnection(error: unknown): boolean {
  // A host name with several addresses fails once for each.
  return error instanceof AggregateError
    ? error.errors.some(isLostConnection)
    : error instanceof Error && NO_CONNECTION.test(error.message);
}

/** Whether the same query may well succeed in a moment. */
export function isOutage(error: unknown): boolean {
  const cause = unwrapped(error);
  return cause instanceof pg.DatabaseError
    ? TRANSIENT.test(cause.code ?? '')
    : error instanceof DrizzleQueryError || isLostConnection(error);
}

import {
  type agencyEndpoints,
  groupBy,
  type Profile,
  type QueryOf,
} from '@callmark/contract';
import { and, count, eq, gte, lte, type SQL } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { payments } from '../payments/tables';
import { talent } from '../talent/tables';
import { loadPayLines, type PayLine } from './lines';

const PAYMENTS_AT_A_TIME = 100;

export type FileQuery = QueryOf<typeof agencyEndpoints.exportPayroll>;

type Person = Pick<
  Profile,
  'id' | 'firstName' | 'lastName' | 'email' | 'payrollRef'
>;

/** One person with their payments, oldest first. */
export interface Payee extends Person {
  payments: (Omit<typeof payments.$inferSelect, 'lines'> & {
    lines: PayLine[];
  })[];
}

export function isWanted(
  caller: AgencyCaller,
  { status, talentId, from, to, periodStart, currency }: FileQuery,
): SQL | undefined {
  return and(
    inScope(payments, caller),
    status ? eq(payments.status, status) : undefined,
    talentId ? eq(payments.talentId, talentId) : undefined,
    from ? gte(payments.periodEnd, from) : undefined,
    to ? lte(payments.periodEnd, to) : undefined,
    periodStart ? eq(payments.periodStart, periodStart) : undefined,
    currency ? eq(payments.currency, currency) : undefined,
  );
}

/** Sorted here, since a database's own collation may put Álvarez and de Souza after Zhang. */
async function peopleByName(
  db: Database,
  wanted: SQL | undefined,
): Promise<(Person & { paymentCount: number })[]> {
  const { id, firstName, lastName, email, payrollRef } = talent;
  const people = await db
    .select({
      id,
      firstName,
      lastName,
      email,
      payrollRef,
      paymentCount: count(),
    })
    .from(payments)
    .innerJoin(talent, eq(talent.id, payments.talentId))
    .where(wanted)
    .groupBy(id)
    .orderBy(lastName, firstName, id);
  const { compare } = new Intl.Collator('en');
  return people.sort(
    (a, b) =>
      compare(a.lastName || a.firstName, b.lastName || b.firstName) ||
      compare(a.firstName, b.firstName),
  );
}

async function withPayments(
  db: Database,
  wanted: SQL | undefined,
  people: readonly Person[],
): Promise<Payee[]> {
  const ids = people.map(({ id }) => id);
  const rows = await db
    .select()
    .from(payments)
    .where(and(wanted, isAnyId(payments.talentId, ids)))
    .orderBy(payments.periodEnd, payments.createdAt, payments.id);
  const linesOf = await loadPayLines(db, rows);
  const byPerson = groupBy(
    rows.map(row => ({ ...row, lines: linesOf(row) })),
    row => row.talentId,
  );
  return people.map(person => ({
    ...person,
    payments: byPerson.get(person.id) ?? [],
  }));
}

/** In order of name, a few people at a time, so that a slow download holds no connection and little memory. */
export async function* readPayees(
  db: Database,
  wanted: SQL | undefined,
): AsyncGenerator<Payee[]> {
  let page: Person[] = [];
  let size = 0;
  for (const person of await peopleByName(db, wanted)) {
    page.push(person);
    size += person.paymentCount;
    if (size >= PAYMENTS_AT_A_TIME) {
      yield withPayments(db, wanted, page);
      [page, size] = [[], 0];
    }
  }
  yield withPayments(db, wanted, page);
}

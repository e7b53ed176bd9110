import type {
  agencyEndpoints,
  BodyOf,
  Payment,
  PeriodTotals,
  QueryOf,
  SortedPage,
} from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { sortedBy, type SortKey } from '../../platform/lists/sorted';
import { found, refuseIf } from '../../platform/refusal';
import { lockPayroll } from '../payments/add-payments';
import { payments } from '../payments/tables';

/** Adding up a period reads an index entry for each of its payments. */
const PERIODS_A_PAGE = 12;

const { periodStart, periodEnd, currency } = payments;

const LATEST_FIRST: SortKey[] = [
  { by: periodEnd, type: 'date', descending: true },
  { by: periodStart, type: 'date', descending: true },
  { by: currency, type: 'text', descending: true },
];

function digestOfIds(id: AnyPgColumn): SQL<string | null> {
  return sql`encode(sha256(string_agg(uuid_send(${id}), '' order by ${id})), 'hex')`;
}

function sumOf(status: Payment['status']): SQL<PeriodTotals['paid']> {
  const these = sql`filter (where ${eq(payments.status, status)})`;
  return sql`json_build_object('count', count(*) ${these}, 'amount', coalesce(sum(${payments.gross}) ${these}, 0.00)::text)`;
}

export async function browsePayPeriods(
  db: Database,
  caller: AgencyCaller,
  query: QueryOf<typeof agencyEndpoints.browsePayPeriods>,
): Promise<SortedPage<PeriodTotals>> {
  const { place, after, order, limit, pageOf } = sortedBy(LATEST_FIRST, {
    cursor: query.cursor,
    limit: Math.min(query.limit, PERIODS_A_PAGE),
  });
  const unpaid = alias(payments, 'unpaid');
  const ofSamePeriod = and(
    inScope(unpaid, caller),
    eq(unpaid.periodEnd, periodEnd),
    eq(unpaid.periodStart, periodStart),
    eq(unpaid.currency, currency),
    eq(unpaid.status, 'pending'),
  );
  const record = {
    periodStart,
    periodEnd,
    currency,
    paid: sumOf('paid'),
    pending: sumOf('pending'),
    digest: sql<
      string | null
    >`(select ${digestOfIds(unpaid.id)} from ${payments} ${unpaid} where ${ofSamePeriod})`,
  };
  return pageOf(
    await db
      .select({ record, place })
      .from(payments)
      .where(
        and(
          inScope(payments, caller),
          query.status && eq(payments.status, query.status),
          query.periodEnd ? eq(periodEnd, query.periodEnd) : undefined,
          after,
        ),
      )
      .groupBy(periodEnd, periodStart, currency)
      .orderBy(...order)
      .limit(limit),
  );
}

/** Hands `act` the period's pending payments, if they are the ones that the caller saw. */
export function withPendingOf(
  db: Database,
  caller: AgencyCaller,
  period: BodyOf<typeof agencyEndpoints.markPeriodPaid>,
  act: (tx: Database, caller: AgencyCaller, ids: string[]) => Promise<unknown>,
): Promise<{ count: number }> {
  return db.transaction(async tx => {
    await lockPayroll(tx, caller.agency);
    const { ids, digest } = found(
      await tx
        .select({
          ids: sql<string[] | null>`array_agg(${payments.id})`,
          digest: digestOfIds(payments.id),
        })
        .from(payments)
        .where(
          and(
            inScope(payments, caller),
            eq(periodEnd, period.periodEnd),
            eq(periodStart, period.periodStart),
            eq(currency, period.currency ?? caller.agency.currency),
            eq(payments.status, 'pending'),
          ),
        ),
    );
    if (ids) {
      refuseIf(period.digest && period.digest !== digest ? 'changed' : null);
      await act(tx, caller, ids);
    }
    return { count: ids?.length ?? 0 };
  });
}

import { agencyEndpoints, endpoints } from '@callmark/contract';
import { and, ne, type SQL } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import type { Route } from '../../platform/http/route';
import { sendStream } from '../../platform/http/send-stream';
import { refuseField } from '../../platform/refusal';
import { payments } from '../payments/tables';
import { type Layout, writeCsv } from './csv';
import { paymentsLayout, STANDARD_LAYOUT } from './own-layouts';
import { adpLayout, BRIGHTPAY_LAYOUT, gustoLayout } from './package-layouts';
import { type FileQuery, isWanted, readPayees } from './payees';
import { sendStatement } from './statement';

function payrollLayout({
  layout = 'standard',
  companyCode = '',
  hourlyRate,
}: FileQuery): Layout {
  switch (layout) {
    case 'standard':
      return STANDARD_LAYOUT;
    case 'brightpay':
      return BRIGHTPAY_LAYOUT;
    case 'adp':
      refuseField('companyCode', companyCode ? null : 'bad_company_code');
      return adpLayout(companyCode);
    case 'gusto':
      return gustoLayout(hourlyRate);
  }
}

/** A package's file names no currency, so it would pay 10.00 euros as 10.00 pounds. */
async function requireOwnCurrency(
  db: Database,
  { agency }: AgencyCaller,
  wanted: SQL | undefined,
): Promise<void> {
  const others = await db.$count(
    payments,
    and(wanted, ne(payments.currency, agency.currency)),
  );
  refuseField('currency', others > 0 ? 'choose_currency' : null);
}

export function payrollFileRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.exportPayments, ({ caller, query, response }) => {
    const layout = paymentsLayout(caller.agency.timezone);
    return sendStream(
      writeCsv(readPayees(db, isWanted(caller, query)), layout, query.decimal),
      response.attachment(layout.fileName),
    );
  });

  route(agencyEndpoints.exportPayroll, async ({ caller, query, response }) => {
    const layout = payrollLayout(query);
    // Its rows do not say what has been paid, so that is left out unless asked for.
    const wanted = isWanted(caller, { status: 'pending', ...query });
    if (layout !== STANDARD_LAYOUT && !query.currency) {
      await requireOwnCurrency(db, caller, wanted);
    }
    await sendStream(
      writeCsv(readPayees(db, wanted), layout, query.decimal),
      response.attachment(layout.fileName),
    );
  });

  for (const endpoint of [
    endpoints.getStatement,
    agencyEndpoints.getStatement,
  ]) {
    route(endpoint, ({ caller, params, response }) =>
      sendStatement(db, caller, params.id, response),
    );
  }
}

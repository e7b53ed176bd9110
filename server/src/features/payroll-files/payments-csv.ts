import {
  type agencyEndpoints,
  dayOf,
  kindOfLine,
  type Payment,
  type QueryOf,
} from '@callmark/contract';
import { type Options, stringify } from 'csv-stringify/sync';
import { inArray } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import type { List } from '../../platform/lists/list';
import { talent } from '../talent/tables';

const PAYMENTS_AT_A_TIME = 200;

const FORMAT: Options = {
  columns: [
    'lastName',
    'firstName',
    'email',
    'periodStart',
    'periodEnd',
    'payDate',
    'status',
    'paidOn',
    'kind',
    'description',
    'hours',
    'amount',
    'gross',
    'currency',
    'paymentId',
    'talentId',
    'shiftId',
    'expenseId',
  ],
  record_delimiter: 'windows',
  // Text that opens like a formula gets a leading apostrophe. Numbers do not.
  escape_formulas: true,
};

/** A spreadsheet that writes 12,50 also expects semicolons between cells. */
const BY_DECIMAL_MARK: Record<'point' | 'comma', Options> = {
  point: { cast: { number: value => value.toFixed(2) } },
  comma: {
    delimiter: ';',
    cast: { number: value => value.toFixed(2).replace('.', ',') },
  },
};

async function rowsOf(
  db: Database,
  page: readonly Payment[],
  zone: string,
): Promise<object[]> {
  const { id, firstName, lastName, email } = talent;
  const people = await db
    .select({ id, firstName, lastName, email })
    .from(talent)
    .where(
      inArray(
        id,
        page.map(payment => payment.talentId),
      ),
    );
  const personById = new Map(people.map(person => [person.id, person]));

  return page.flatMap(payment =>
    payment.lines.map((line, position) => ({
      ...personById.get(payment.talentId),
      ...payment,
      ...line,
      paymentId: payment.id,
      paidOn: payment.paidAt && dayOf(payment.paidAt, zone),
      kind: kindOfLine(line),
      hours: line.hours && Number(line.hours),
      amount: Number(line.amount),
      // Once a payment, so that this column adds up to the same as the amounts.
      gross: position === 0 ? Number(payment.gross) : null,
    })),
  );
}

/** A row for each payment line. It reads page by page, so a slow download holds no connection. */
export async function* payrollCsv(
  db: Database,
  listPayments: List<Payment>,
  {
    caller,
    query: { decimal = 'point', ...filters },
  }: {
    caller: AgencyCaller;
    query: QueryOf<typeof agencyEndpoints.exportPayments>;
  },
): AsyncGenerator<string> {
  let cursor: string | undefined;
  do {
    const page = await listPayments({
      caller,
      query: { ...filters, cursor, limit: PAYMENTS_AT_A_TIME },
    });
    const { items, next } = page.parse();
    const first = cursor === undefined;
    // Without the byte-order mark, Excel does not read the file as UTF-8.
    yield stringify(await rowsOf(db, items, caller.agency.timezone), {
      ...FORMAT,
      ...BY_DECIMAL_MARK[decimal],
      bom: first,
      header: first,
    });
    cursor = next ?? undefined;
  } while (cursor);
}

import { agencyEndpoints } from '@callmark/contract';
import { parse } from 'csv-parse/sync';
import { paymentOf, rowOf } from '../src/features/payments/add-payments';
import { lineOf } from '../src/features/payments/lines';
import { payments } from '../src/features/payments/tables';
import type { TestAgency, TestTalent } from './actors';
import type { TestServer } from './harness';
import { JUNE } from './paperwork';

const downloadOf =
  (name: 'exportPayments' | 'exportPayroll') =>
  async (agency: TestAgency, query = {}) => {
    const response = await agency.send(agencyEndpoints[name], { query });
    const text = Buffer.from(await response.arrayBuffer()).toString();
    if (!response.ok) {
      throw JSON.parse(text);
    }
    return { response, text, rows: parse(text, { bom: true, columns: true }) };
  };

export const paymentsFile = downloadOf('exportPayments');
export const payrollFile = downloadOf('exportPayroll');

/** Stores a payment with exactly these lines. */
export async function storePayment(
  { context: { db } }: TestServer,
  { id: talentId, session: { agency } }: TestTalent,
  lines: { amount: string }[],
) {
  const payment = paymentOf({
    ...JUNE,
    talentId,
    payDate: null,
    currency: agency.currency,
    lines: lines.map(line =>
      lineOf({ description: 'Gallery opening', ...line }),
    ),
    adjustmentIds: [],
  });
  await db.insert(payments).values(rowOf(agency.id, payment));
  return payment;
}

/** Lines for one shift, each as element, name, hours, rate and amount. */
export const linesFor = (
  { id: shiftId }: { id: string },
  ...lines: (string | null)[][]
) =>
  lines.map(([element, name, hours, rate, amount]) => ({
    shiftId,
    element,
    name,
    hours,
    rate,
    amount,
  }));

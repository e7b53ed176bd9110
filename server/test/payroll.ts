import { agencyEndpoints, sumDecimals } from '@callmark/contract';
import { parse } from 'csv-parse/sync';
import { paymentLines, payments } from '../src/features/payments/tables';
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
  const [payment] = await db
    .insert(payments)
    .values({
      ...JUNE,
      talentId,
      agencyId: agency.id,
      currency: agency.currency,
      gross: sumDecimals(lines.map(({ amount }) => amount)),
    })
    .returning();
  await db.insert(paymentLines).values(
    lines.map((line, position) => ({
      description: 'Gallery opening',
      ...line,
      position,
      paymentId: payment.id,
    })),
  );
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

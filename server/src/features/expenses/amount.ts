import {
  type Expense,
  expenseAmountFault,
  mileageAmount,
  mileageOn,
  toHundredths,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { Refusal, refuseField } from '../../platform/refusal';
import { payRules } from '../pay-rules/tables';

type Draft = Pick<Expense, 'category' | 'currency' | 'date'> &
  Partial<Pick<Expense, 'amount' | 'distance'>>;

/** A distance sets the amount, whatever the phone estimated with the rate that it knew. */
export async function amountOf(
  tx: Database,
  agency: AgencyRules,
  { amount, distance, category, currency, date }: Draft,
): Promise<string> {
  if (!distance) {
    if (!amount) {
      throw new Refusal('invalid', { faults: { amount: 'required' } });
    }
    return amount;
  }
  refuseField('distance', category === 'travel' ? null : 'distance_not_travel');
  refuseField(
    'currency',
    currency === agency.currency ? null : 'mileage_currency',
  );
  const mileage = mileageOn(
    await tx.select().from(payRules).where(eq(payRules.agencyId, agency.id)),
    date,
  );
  if (!mileage) {
    throw new Refusal('invalid', { faults: { distance: 'no_mileage_rate' } });
  }
  const priced = mileageAmount(distance, mileage.rate, currency);
  refuseField('distance', expenseAmountFault(toHundredths(priced)));
  return priced;
}

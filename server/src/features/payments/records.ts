import { type Payment, paymentSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { payments } from './tables';

export const paymentJson = jsonOf(payments, paymentSchema);

export const paymentList: ListSpec<Payment> = {
  table: payments,
  json: paymentJson,
  filters: {
    ...matching(payments, 'status', 'talentId'),
    from: sql`${payments.periodEnd} >= ${sql.placeholder('from')}`,
    to: sql`${payments.periodEnd} <= ${sql.placeholder('to')}`,
  },
};

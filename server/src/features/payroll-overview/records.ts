import {
  type NamedAdjustment,
  namedAdjustmentSchema,
  type NamedExpense,
  namedExpenseSchema,
  type NamedPayment,
  namedPaymentSchema,
} from '@callmark/contract';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { jsonOf } from '../../platform/db/json';
import type { RecordKind } from '../../platform/lists/records';
import type { ListSpec } from '../../platform/lists/spec';
import { adjustmentList } from '../adjustments/records';
import { adjustments } from '../adjustments/tables';
import { expenseList } from '../expenses/records';
import { expenses } from '../expenses/tables';
import { payments } from '../payments/tables';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { PAYEE, plannedWorkJson } from '../timesheet-overview/records';

function personOf({ talentId }: Record<'talentId', AnyPgColumn>): SQL {
  return sql`(select ${PAYEE.json} from ${talent} where ${eq(talent.id, talentId)})`;
}

function shiftOf({ shiftId }: Record<'shiftId', AnyPgColumn>): SQL {
  return sql`(select ${plannedWorkJson} from ${shifts} where ${eq(shifts.id, shiftId)})`;
}

function statusOfPayment(id: AnyPgColumn): SQL {
  return sql`(select ${payments.status} from ${payments} where ${eq(payments.id, id)})`;
}

export const NAMED_PAYMENT: RecordKind<NamedPayment> = {
  table: payments,
  json: jsonOf(payments, namedPaymentSchema, {
    person: personOf(payments),
    expenses: sql`(select coalesce(sum(line.amount), 0.00)::text
      from json_to_recordset(${payments.lines}) line ("expenseId" uuid, amount numeric)
      where line."expenseId" is not null)`,
  }),
};

export const namedAdjustmentList: ListSpec<NamedAdjustment> = {
  ...adjustmentList,
  json: jsonOf(adjustments, namedAdjustmentSchema, {
    person: personOf(adjustments),
    shift: shiftOf(adjustments),
    paymentStatus: statusOfPayment(adjustments.paymentId),
  }),
};

export const namedExpenseList: ListSpec<NamedExpense> = {
  ...expenseList,
  json: jsonOf(expenses, namedExpenseSchema, {
    receiptKey: sql`coalesce(${expenses.receiptKey}, '')`,
    person: personOf(expenses),
    shift: shiftOf(expenses),
    paymentStatus: statusOfPayment(expenses.paymentId),
  }),
};

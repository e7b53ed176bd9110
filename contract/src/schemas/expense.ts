import * as z from 'zod';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const EXPENSE_CATEGORIES = [
  'travel',
  'meals',
  'parking',
  'other',
] as const;
export const EXPENSE_STATUSES = [
  'submitted',
  'approved',
  'rejected',
  'paid',
] as const;

export const expenseSchema = stored.reviewedRecord.extend({
  shiftId: stored.id.nullable(),
  category: assuming(z.enum(EXPENSE_CATEGORIES), 'other'),
  amount: stored.decimal,
  currency: stored.text,
  date: stored.day,
  note: stored.text,
  /** Empty once the person is erased. */
  receiptKey: stored.text,
  /** In the unit of the agency's mileage rule, which then sets the amount. */
  distance: stored.decimal.nullable(),
  /** Set when the person edits it. A review must then say which version it saw. */
  editedAt: stored.instant.nullable(),
  /** Another of their expenses with the same date and amount, but another receipt. */
  similarToId: stored.id.nullable(),
  /** The rejected expense that this one claims again. */
  replacesId: stored.id.nullable(),
  status: assuming(z.enum(EXPENSE_STATUSES), 'submitted'),
});
export type Expense = z.infer<typeof expenseSchema>;

const editable = z.object({
  shiftId: field.id.nullable(),
  category: z.enum(EXPENSE_CATEGORIES, field.fault('not_an_option')),
  amount: field.decimalWhere(field.expenseAmountFault),
  /** The agency's, when left out. */
  currency: field.currency.optional(),
  date: field.day,
  note: field.freeText,
  receiptKey: field.mediaKey('receipt_required'),
  distance: field.quantityUpTo(100_000).nullable().optional(),
});

export const newExpenseSchema = editable.extend({
  id: field.clientId,
  shiftId: field.orNull(field.id),
  note: field.freeText.default(''),
  replacesId: field.orNull(field.id),
});

/** With a distance, the server works out the amount. */
export const expenseRequestSchema = newExpenseSchema.partial({ amount: true });

export const expenseChangesSchema = editable.partial();

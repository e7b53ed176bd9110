import * as z from 'zod';
import * as field from './fields';
import * as stored from './stored';

/** A sum added to, or taken from, a person's next payment. */
export const adjustmentSchema = stored.talentRecord.extend({
  date: stored.day,
  description: stored.text,
  amount: stored.decimal,
  /** With a shift, it is a line on that shift's timesheet. */
  shiftId: stored.id.nullable(),
  paymentId: stored.id.nullable(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const newAdjustmentSchema = z.object({
  id: field.clientId,
  talentId: field.id,
  date: field.day,
  description: field.name,
  amount: field.decimalWhere(hundredths =>
    hundredths === 0 ? 'amount_zero' : null,
  ),
  shiftId: field.orNull(field.id),
});

import * as z from 'zod';
import type { Fault } from '../wording/en';
import * as field from './fields';
import * as stored from './stored';

export const availabilitySlotSchema = stored.talentRecord.extend({
  /** 0 is Sunday. */
  weekday: z.int(),
  start: stored.text,
  end: stored.text,
});
export type AvailabilitySlot = z.infer<typeof availabilitySlotSchema>;

export const clock = z
  .string(field.fault('bad_time'))
  .trim()
  .overwrite(time => time.replace('.', ':').replace(/^\d:/, '0$&'))
  .regex(/^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/, field.fault('bad_time'));

const editable = z.object({
  weekday: z.int().min(0).max(6),
  start: clock,
  end: clock,
});

export function slotFault(slot: { start: string; end: string }): Fault | null {
  return slot.end > slot.start ? null : 'end_before_start';
}

export const newSlotSchema = editable
  .extend({ id: field.clientId })
  .superRefine(field.faultAt('end', slotFault));

export const slotChangesSchema = editable.partial();

import type * as z from 'zod';
import { profileSchema } from './profile';
import { shiftSchema } from './shift';

// Enough of a record to name it beside another.

export const personOutlineSchema = profileSchema.pick({
  id: true,
  firstName: true,
  lastName: true,
  phone: true,
});
export type PersonOutline = z.infer<typeof personOutlineSchema>;

export const shiftOutlineSchema = shiftSchema.pick({
  id: true,
  title: true,
  role: true,
  eventId: true,
  eventName: true,
  venueName: true,
  callTime: true,
  endTime: true,
  spots: true,
  filled: true,
});
export type ShiftOutline = z.infer<typeof shiftOutlineSchema>;

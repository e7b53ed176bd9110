import * as z from 'zod';
import { LIMITS } from '../limits';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const OFFER_STATUSES = [
  'open',
  'accepted',
  'declined',
  'withdrawn',
] as const;

export const offerSchema = stored.talentRecord.extend({
  shiftId: stored.id,
  status: assuming(z.enum(OFFER_STATUSES), 'withdrawn'),
});
export type Offer = z.infer<typeof offerSchema>;

export const newOffersSchema = z.object({
  shiftId: field.id,
  talentIds: field.uniqueIds(LIMITS.bulkItems).min(1),
});

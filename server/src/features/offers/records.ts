import { type Offer, offerSchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { offers } from './tables';

export const offerJson = jsonOf(offers, offerSchema);

export const offerList: ListSpec<Offer> = {
  table: offers,
  json: offerJson,
  filters: matching(offers, 'status', 'shiftId', 'talentId'),
};

import {
  type AvailabilitySlot,
  availabilitySlotSchema,
} from '@callmark/contract';
import { jsonOf } from '../db/json';
import { type ListSpec, matching } from '../lists/spec';
import { availability } from './tables';

export const slotJson = jsonOf(availability, availabilitySlotSchema);

export const slotList: ListSpec<AvailabilitySlot> = {
  table: availability,
  json: slotJson,
  filters: matching(availability, 'talentId'),
};

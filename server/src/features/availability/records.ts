import {
  type AvailabilitySlot,
  availabilitySlotSchema,
} from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { availability } from './tables';

export const slotJson = jsonOf(availability, availabilitySlotSchema);

export const slotList: ListSpec<AvailabilitySlot> = {
  table: availability,
  json: slotJson,
  filters: matching(availability, 'talentId'),
};

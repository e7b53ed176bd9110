import { dayRosterQuerySchema } from '@callmark/contract';
import { defineFilters, textFilter } from '../../lib/filters';

const { day, eventId, shiftId, presence } = dayRosterQuerySchema.shape;

export const liveFilters = defineFilters({
  day,
  eventId,
  shiftId,
  presence,
  search: textFilter,
});

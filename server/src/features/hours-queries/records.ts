import { type HoursQuery, hoursQuerySchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { hoursQueries } from './tables';

export const hoursQueryJson = jsonOf(hoursQueries, hoursQuerySchema);

export const hoursQueryList: ListSpec<HoursQuery> = {
  table: hoursQueries,
  json: hoursQueryJson,
  filters: matching(hoursQueries, 'status', 'shiftId', 'talentId'),
};

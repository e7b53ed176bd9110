import { type HoursQuery, hoursQuerySchema } from '@callmark/contract';
import { jsonOf } from '../db/json';
import { type ListSpec, matching } from '../lists/spec';
import { hoursQueries } from './tables';

export const hoursQueryJson = jsonOf(hoursQueries, hoursQuerySchema);

export const hoursQueryList: ListSpec<HoursQuery> = {
  table: hoursQueries,
  json: hoursQueryJson,
  filters: matching(hoursQueries, 'status', 'shiftId', 'talentId'),
};

import { type TimeOff, timeOffSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { timeOff } from './tables';

export const timeOffJson = jsonOf(timeOff, timeOffSchema);

export const timeOffList: ListSpec<TimeOff> = {
  table: timeOff,
  json: timeOffJson,
  filters: {
    ...matching(timeOff, 'status', 'talentId'),
    takeBackRequested: sql`(${timeOff.takeBackRequestedAt} is not null) = ${sql.placeholder('takeBackRequested')}`,
  },
};

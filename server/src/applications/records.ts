import { type Application, applicationSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { isOneOf } from '../db/columns';
import { jsonOf } from '../db/json';
import { type ListSpec, matching } from '../lists/spec';
import { applications } from './tables';

// Written out, not as parameters, so that a prepared statement can use the
// partial index of active applications.
export const IS_ACTIVE = isOneOf(applications.status, ['applied', 'booked']);
export const IS_BOOKED = isOneOf(applications.status, ['booked']);

const AWAITS_RELEASE = sql`${IS_BOOKED} and ${applications.releaseRequestedAt} is not null`;

export const applicationJson = jsonOf(applications, applicationSchema);

export const applicationList: ListSpec<Application> = {
  table: applications,
  json: applicationJson,
  filters: {
    ...matching(applications, 'status', 'shiftId', 'talentId'),
    releaseRequested: sql`(${AWAITS_RELEASE}) = ${sql.placeholder('releaseRequested')}`,
  },
};

import { type Application, applicationSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { applications, IS_BOOKED } from './tables';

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

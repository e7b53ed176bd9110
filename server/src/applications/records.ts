import { type Application, applicationSchema } from '@callmark/contract';
import { jsonOf } from '../db/json';
import { type ListSpec, matching } from '../lists/spec';
import { applications } from './tables';

export const applicationJson = jsonOf(applications, applicationSchema);

export const applicationList: ListSpec<Application> = {
  table: applications,
  json: applicationJson,
  filters: matching(applications, 'status', 'shiftId', 'talentId'),
};

import {
  type Qualification,
  type QualificationCheck,
  qualificationCheckSchema,
  qualificationSchema,
} from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { qualificationChecks, qualifications } from './tables';

export const qualificationJson = jsonOf(qualifications, qualificationSchema);

export const qualificationList: ListSpec<Qualification> = {
  table: qualifications,
  json: qualificationJson,
};

export const qualificationCheckJson = jsonOf(
  qualificationChecks,
  qualificationCheckSchema,
);

export const qualificationCheckList: ListSpec<QualificationCheck> = {
  table: qualificationChecks,
  json: qualificationCheckJson,
  filters: matching(qualificationChecks, 'talentId'),
};

import {
  type Form,
  type FormResponse,
  formResponseSchema,
  formSchema,
} from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { formResponses, forms } from './tables';

export const formJson = jsonOf(forms, formSchema);

export const formList: ListSpec<Form> = {
  table: forms,
  json: formJson,
};

export const formResponseJson = jsonOf(formResponses, formResponseSchema, {
  status: sql`'submitted'`,
});

export const formResponseList: ListSpec<FormResponse> = {
  table: formResponses,
  json: formResponseJson,
  filters: matching(formResponses, 'shiftId', 'talentId'),
};

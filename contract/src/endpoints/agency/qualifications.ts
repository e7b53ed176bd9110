import { pageOf, pageQuerySchema } from '../../schemas/lists';
import {
  newQualificationCheckSchema,
  newQualificationSchema,
  qualificationChangesSchema,
  qualificationCheckSchema,
  qualificationSchema,
} from '../../schemas/qualification';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { byTalent } from '../filters';

export const qualificationsEndpoints = {
  listQualifications: agency('GET', '/agency/qualifications', {
    summary: 'List qualifications',
    permission: 'shifts.read',
    query: pageQuerySchema,
    response: pageOf(qualificationSchema),
  }),
  createQualification: agency('POST', '/agency/qualifications', {
    summary: 'Add a qualification',
    permission: 'people.write',
    body: newQualificationSchema,
    response: qualificationSchema,
  }),
  editQualification: agency('PATCH', '/agency/qualifications/:id', {
    summary: 'Edit a qualification',
    permission: 'people.write',
    params: byId,
    body: qualificationChangesSchema,
    response: qualificationSchema,
  }),
  listQualificationChecks: agency('GET', '/agency/qualification-checks', {
    summary: 'List the checks that the agency made itself',
    permission: 'documents',
    query: byTalent,
    response: pageOf(qualificationCheckSchema),
  }),
  recordQualificationCheck: agency(
    'POST',
    '/agency/talent/:id/qualifications',
    {
      summary: 'Record that a person holds a qualification',
      permission: 'documents',
      params: byId,
      body: newQualificationCheckSchema,
      response: qualificationCheckSchema,
    },
  ),
  deleteQualificationCheck: agency(
    'DELETE',
    '/agency/qualification-checks/:id',
    {
      summary: 'Delete a check',
      permission: 'documents',
      params: byId,
    },
  ),
};

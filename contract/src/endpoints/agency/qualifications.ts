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
    description:
      'A shift requires it through `qualificationIds`, and every shift does if it is `requiredOfEveryone`. No two may share a name, whatever its case.',
    refusals: ['duplicate'],
  }),
  editQualification: agency('PATCH', '/agency/qualifications/:id', {
    summary: 'Edit a qualification',
    permission: 'people.write',
    params: byId,
    body: qualificationChangesSchema,
    response: qualificationSchema,
    description:
      'Requiring it of everyone cancels no booking that has been made.',
    refusals: ['duplicate', 'changed'],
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
      description:
        "It counts as an approved document does, through `expiresOn`, and replaces the person's earlier check of that qualification.",
      refusals: ['wrong_state'],
    },
  ),
  deleteQualificationCheck: agency(
    'DELETE',
    '/agency/qualification-checks/:id',
    {
      summary: 'Delete a check',
      permission: 'documents',
      params: byId,
      description: 'It cancels no booking that has been made.',
    },
  ),
};

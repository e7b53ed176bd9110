import * as z from 'zod';
import { erasedProfileSchema } from '../../schemas/erasure';
import { seen } from '../../schemas/fields';
import { agencyEndpoint as agency, byId } from '../endpoint';

export const privacyEndpoints = {
  eraseTalent: agency('POST', '/agency/talent/:id/erase', {
    summary: "Erase a person's data, keeping their pay records",
    permission: 'agency.manage',
    params: byId,
    body: z.object({ seen }),
    response: erasedProfileSchema,
    description:
      'This cannot be undone. Someone who has worked keeps their name, payroll reference, timesheets and payments until they are paid and `payRecordYears` have passed. Held hours and unreviewed expenses, which `settlement.undecided` lists, can still be decided, but lose their photos, positions and notes. All else goes at once. Safe to repeat.',
    refusals: ['changed'],
  }),
  dismissDeletionRequest: agency(
    'DELETE',
    '/agency/talent/:id/deletion-request',
    {
      summary: "Withdraw a deletion request at the person's wish",
      permission: 'agency.manage',
      params: byId,
      description:
        'For someone who can no longer sign in to do so. It is audited, and safe to repeat.',
      refusals: ['wrong_state'],
    },
  ),
};

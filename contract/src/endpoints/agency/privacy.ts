import { settlementSchema } from '../../schemas/payment';
import { profileSchema } from '../../schemas/profile';
import { agencyEndpoint as agency, byId } from '../endpoint';

export const privacyEndpoints = {
  eraseTalent: agency('POST', '/agency/talent/:id/erase', {
    summary: "Erase a person's data, keeping nameless pay totals",
    permission: 'agency.manage',
    params: byId,
    response: profileSchema.extend({ settlement: settlementSchema }),
    description:
      'This cannot be undone. What they are owed goes on a pending payment. Review their hours and claims first: `settlement.undecided` lists any that were left.',
  }),
  dismissDeletionRequest: agency(
    'DELETE',
    '/agency/talent/:id/deletion-request',
    {
      summary: "Withdraw a deletion request at the person's wish",
      permission: 'agency.manage',
      params: byId,
    },
  ),
};

import {
  agencyEndpoints,
  type Day,
  endpoints,
  pastDayFault,
} from '@callmark/contract';
import type { Context } from '../context';
import type { AgencyRules } from '../http/caller';
import { found, refuseField } from '../http/refusal';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { deactivate, editPerson, reinvite } from './access';
import { addPerson } from './invitations';
import { findProfile, updateProfile } from './profiles';
import { talentList } from './records';

function checkBirth(
  { timezone }: AgencyRules,
  { dateOfBirth }: { dateOfBirth?: Day | null },
): void {
  refuseField('dateOfBirth', pastDayFault(dateOfBirth, timezone, Date.now()));
}

export function talentRoutes(route: Route, { db, mailer }: Context): void {
  const delivery = mailer ? 'by_mail' : 'by_hand';

  route(
    endpoints.getProfile,
    async ({ caller }) =>
      found(await findProfile(db, caller, caller.talentId)).record,
  );
  route(endpoints.editProfile, ({ caller, body }) => {
    checkBirth(caller.agency, body);
    return updateProfile(db, caller.talentId, body);
  });

  route(agencyEndpoints.listTalent, createList(db, talentList));
  route(agencyEndpoints.addTalent, ({ caller, body }) => {
    checkBirth(caller.agency, body);
    return addPerson(db, caller, body, delivery);
  });
  route(agencyEndpoints.editTalent, ({ caller, params, body }) => {
    checkBirth(caller.agency, body);
    return db.transaction(tx =>
      editPerson(tx, caller, params.id, body, delivery),
    );
  });
  route(agencyEndpoints.inviteTalent, ({ caller, params }) =>
    db.transaction(tx => reinvite(tx, caller, params.id, delivery)),
  );
  route(agencyEndpoints.deactivateTalent, ({ caller, params }) =>
    db.transaction(tx => deactivate(tx, caller, params.id)),
  );
}

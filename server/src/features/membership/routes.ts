import {
  agencyEndpoints,
  type Day,
  endpoints,
  memoize,
  pastDayFault,
} from '@callmark/contract';
import type { SQLWrapper } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { bulkResult } from '../../platform/http/bulk';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { readRecord } from '../../platform/lists/records';
import { refuseField } from '../../platform/refusal';
import { readAccount } from '../talent/profiles';
import {
  searchTextFor,
  talentList,
  talentListSearching,
} from '../talent/records';
import { deactivate, editOwnProfile, editPerson, reinvite } from './access';
import { addPerson } from './invitations';
import { inviteMany } from './invite-many';

function checkBirth(
  { timezone }: AgencyRules,
  { dateOfBirth }: { dateOfBirth?: Day | null },
): void {
  refuseField('dateOfBirth', pastDayFault(dateOfBirth, timezone, Date.now()));
}

export function membershipRoutes(route: Route, { db, mailer }: Context): void {
  const delivery = mailer ? 'by_mail' : 'by_hand';

  route(
    endpoints.getProfile,
    async ({ caller }) => (await readAccount(db, caller.talentId)).profile,
  );
  route(endpoints.editProfile, ({ caller, body }) => {
    checkBirth(caller.agency, body);
    return db.transaction(tx => editOwnProfile(tx, caller, body));
  });

  const listSearching = memoize((text: SQLWrapper) =>
    createList(db, talentListSearching(text)),
  );
  route(agencyEndpoints.listTalent, call =>
    listSearching(searchTextFor(call.caller))(call),
  );
  route(agencyEndpoints.getTalent, ({ caller, params }) =>
    readRecord(db, talentList, caller, params.id),
  );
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
  route(agencyEndpoints.inviteMany, async ({ caller, body, request }) =>
    bulkResult(
      request,
      await db.transaction(tx => inviteMany(tx, caller, body.ids, delivery)),
    ),
  );
  route(agencyEndpoints.deactivateTalent, ({ caller, params }) =>
    db.transaction(tx => deactivate(tx, caller, params.id)),
  );
}

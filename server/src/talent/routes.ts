import { agencyEndpoints } from '@callmark/contract';
import { issueInvitation } from '../accounts/codes';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { profileJson, talentList } from './records';
import { talent } from './tables';

export function talentRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.listTalent, createList(db, talentList));
  route(agencyEndpoints.addTalent, ({ caller, body }) =>
    db.transaction(async tx => {
      const [added] = await tx
        .insert(talent)
        .values({ ...body, agencyId: caller.agency.id })
        .onConflictDoNothing()
        .returning({ profile: profileJson });
      if (!added) {
        throw new Refusal('email_taken');
      }
      const inviteCode = await issueInvitation(tx, added.profile.id);
      return { ...added.profile, inviteCode };
    }),
  );
}

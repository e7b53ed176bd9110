import { agencyEndpoints } from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { readRecord } from '../../platform/lists/records';
import { talentList } from '../talent/records';
import { browsePeople } from './browse';
import { browseExpiries } from './expiries';
import { browsePersonShifts } from './person-shifts';
import { previewDeparture, previewErasure } from './previews';

export function peopleOverviewRoutes(route: Route, { db }: Context): void {
  /** Refuses anybody who is not the caller's. */
  async function ownId(caller: AgencyCaller, id: string): Promise<string> {
    return (await readRecord(db, talentList, caller, id)).id;
  }

  route(agencyEndpoints.browsePeople, ({ caller, query }) =>
    browsePeople(db, caller, query),
  );
  route(agencyEndpoints.browseExpiries, ({ caller, query }) =>
    browseExpiries(db, caller, query),
  );
  route(agencyEndpoints.browsePersonShifts, async ({ caller, params, query }) =>
    browsePersonShifts(db, await ownId(caller, params.id), query),
  );
  route(agencyEndpoints.previewDeactivation, async ({ caller, params }) =>
    previewDeparture(db, caller, await ownId(caller, params.id)),
  );
  route(agencyEndpoints.previewErasure, async ({ caller, params }) =>
    previewErasure(db, caller, await ownId(caller, params.id)),
  );
}

import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { bulkResult } from '../../platform/http/bulk';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { endOffer } from './end-offer';
import { makeOffers } from './make-offers';
import { offerList } from './records';

export function offerRoutes(route: Route, { db }: Context): void {
  const list = createList(db, offerList);
  route(endpoints.listOffers, list);
  route(endpoints.declineOffer, ({ caller, params }) =>
    db.transaction(tx => endOffer(tx, caller, params.id, 'declined')),
  );

  route(agencyEndpoints.listOffers, list);
  route(agencyEndpoints.makeOffers, async ({ caller, request, body }) =>
    bulkResult(
      request,
      await db.transaction(tx => makeOffers(tx, caller, body)),
    ),
  );
  route(agencyEndpoints.withdrawOffer, ({ caller, params }) =>
    db.transaction(tx => endOffer(tx, caller, params.id, 'withdrawn')),
  );
}

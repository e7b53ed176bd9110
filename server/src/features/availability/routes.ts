import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { slotList } from './records';
import { addSlot, deleteSlot, editSlot } from './slots';

export function availabilityRoutes(route: Route, { db }: Context): void {
  const list = createList(db, slotList);
  route(endpoints.listAvailability, list);
  route(agencyEndpoints.listAvailability, list);
  route(endpoints.createSlot, ({ caller, body }) => addSlot(db, caller, body));
  route(endpoints.editSlot, ({ caller, params, body }) =>
    editSlot(db, caller, params.id, body),
  );
  route(endpoints.deleteSlot, ({ caller, params }) =>
    deleteSlot(db, caller, params.id),
  );
}

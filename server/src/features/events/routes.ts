import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { createRecord, readRecord } from '../../platform/lists/records';
import { addEvent, editEvent } from './events';
import { datedEventList, eventList } from './records';

export function eventRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.listEvents, createList(db, datedEventList));
  route(agencyEndpoints.getEvent, ({ caller, params }) =>
    readRecord(db, datedEventList, caller, params.id),
  );
  route(agencyEndpoints.createEvent, ({ caller, body }) =>
    createRecord(db, eventList, caller, body.id, async tx => [
      { record: await addEvent(tx, caller, body) },
    ]),
  );
  route(agencyEndpoints.editEvent, ({ caller, params, body }) =>
    editEvent(db, caller, params.id, body),
  );
}

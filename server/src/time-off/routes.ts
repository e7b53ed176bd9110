import {
  agencyEndpoints,
  endpoints,
  whyNotDeleteTimeOff,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { createRecord, lockRecord } from '../db/scoped';
import { refuseIf } from '../http/refusal';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { ownerOf } from '../talent/ownership';
import { timeOffJson, timeOffList } from './records';
import { timeOff } from './tables';

export function timeOffRoutes(route: Route, { db }: Context): void {
  const list = createList(db, timeOffList);
  route(endpoints.listTimeOff, list);
  route(agencyEndpoints.listTimeOff, list);

  route(endpoints.requestTimeOff, ({ caller, body }) =>
    createRecord(db, timeOffList, caller, body.id, tx =>
      tx
        .insert(timeOff)
        .values({ ...body, ...ownerOf(caller) })
        .returning({ record: timeOffJson }),
    ),
  );

  route(endpoints.deleteTimeOff, ({ caller, params: { id } }) =>
    db.transaction(async tx => {
      refuseIf(
        whyNotDeleteTimeOff(await lockRecord(tx, timeOffList, caller, id)),
      );
      await tx.delete(timeOff).where(eq(timeOff.id, id));
    }),
  );
}

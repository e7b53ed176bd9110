import {
  agencyEndpoints,
  endpoints,
  whyNotDeleteTimeOff,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { ownerOf } from '../../platform/db/scope';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { createRecord, lockRecord } from '../../platform/lists/records';
import { refuseIf } from '../../platform/refusal';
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

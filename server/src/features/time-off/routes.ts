import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { timeOffList } from './records';
import { deleteTimeOff, requestTimeOff } from './requests';
import { answerTakeBack, requestTakeBack } from './take-back';

export function timeOffRoutes(route: Route, { db }: Context): void {
  const list = createList(db, timeOffList);
  route(endpoints.listTimeOff, list);
  route(endpoints.requestTimeOff, ({ caller, body }) =>
    requestTimeOff(db, caller, body),
  );
  route(endpoints.deleteTimeOff, ({ caller, params }) =>
    deleteTimeOff(db, caller, params.id),
  );
  route(endpoints.requestTakeBack, ({ caller, params }) =>
    requestTakeBack(db, caller, params.id),
  );

  route(agencyEndpoints.listTimeOff, list);
  route(agencyEndpoints.answerTakeBack, ({ caller, params, body }) =>
    answerTakeBack(db, caller, params.id, body),
  );
}

import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { createCheckIn } from './check-in';
import { createCheckOut } from './check-out';
import { attendanceList, refusedAttendanceList } from './records';
import { reviewAttendance } from './review';

export function attendanceRoutes(route: Route, { db }: Context): void {
  const list = createList(db, attendanceList);

  route(endpoints.checkIn, createCheckIn(db));
  route(endpoints.checkOut, createCheckOut(db));
  route(endpoints.listAttendance, list);

  route(agencyEndpoints.listAttendance, list);
  route(
    agencyEndpoints.listRefusedAttendance,
    createList(db, refusedAttendanceList),
  );
  route(agencyEndpoints.reviewAttendance, ({ caller, params, body }) =>
    reviewAttendance(db, caller, params.id, body),
  );
}

import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { createClockings } from './clockings';
import { attendanceList, refusedAttendanceList } from './records';

export function attendanceRoutes(route: Route, context: Context): void {
  const { db } = context;
  const list = createList(db, attendanceList);
  const { checkIn, checkOut } = createClockings(context);

  route(endpoints.checkIn, checkIn, { takesOwnTurn: true });
  route(endpoints.checkOut, checkOut, { takesOwnTurn: true });
  route(endpoints.listAttendance, list);

  route(agencyEndpoints.listAttendance, list);
  route(
    agencyEndpoints.listRefusedAttendance,
    createList(db, refusedAttendanceList),
  );
}

import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { createCheckIn } from './check-in';
import { createCheckOut } from './check-out';
import { withPricing } from './pricing';
import { attendanceList, refusedAttendanceList } from './records';

export function attendanceRoutes(route: Route, context: Context): void {
  const { db } = context;
  const list = createList(db, attendanceList);

  route(endpoints.checkIn, withPricing(context, createCheckIn(db)));
  route(endpoints.checkOut, withPricing(context, createCheckOut(db)));
  route(endpoints.listAttendance, list);

  route(agencyEndpoints.listAttendance, list);
  route(
    agencyEndpoints.listRefusedAttendance,
    createList(db, refusedAttendanceList),
  );
}

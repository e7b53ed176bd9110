import {
  type Attendance,
  attendanceSchema,
  type RefusedAttendance,
  refusedAttendanceSchema,
} from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { attendance, refusedAttendance } from './tables';

export const attendanceJson = jsonOf(attendance, attendanceSchema, {
  syncState: sql`'synced'`,
  checkInPhotoKey: sql`coalesce(${attendance.checkInPhotoKey}, '')`,
});

export const attendanceList: ListSpec<Attendance> = {
  table: attendance,
  json: attendanceJson,
  filters: matching(attendance, 'flagged', 'shiftId', 'talentId'),
};

const refusedAttendanceJson = jsonOf(
  refusedAttendance,
  refusedAttendanceSchema,
);

export const refusedAttendanceList: ListSpec<RefusedAttendance> = {
  table: refusedAttendance,
  json: refusedAttendanceJson,
  filters: matching(refusedAttendance, 'shiftId', 'talentId'),
};

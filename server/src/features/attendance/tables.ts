import { FLAG_REASONS, type RefusalCode } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../platform/db/columns';
import { listIndex } from '../../platform/lists/indexes';
import { mediaReference } from '../media/tables';
import { shiftReference } from '../shifts/tables';
import {
  ownedColumns,
  ownedConstraints,
  reviewedColumns,
} from '../talent/ownership';

export const attendance = pgTable(
  'attendance',
  {
    ...reviewedColumns,
    shiftId: uuid().notNull(),
    checkInAt: instant().notNull(),
    checkInLat: doublePrecision(),
    checkInLng: doublePrecision(),
    checkInAccuracyM: doublePrecision(),
    checkInDistanceM: integer(),
    checkInPhotoKey: text(),
    checkInNote: text().notNull().default(''),
    checkInReceivedAt: instant().notNull(),
    checkOutAt: instant(),
    checkOutLat: doublePrecision(),
    checkOutLng: doublePrecision(),
    checkOutAccuracyM: doublePrecision(),
    checkOutDistanceM: integer(),
    checkOutPhotoKey: text(),
    checkOutNote: text().notNull().default(''),
    checkOutReceivedAt: instant(),
    flagReasons: text({ enum: FLAG_REASONS }).array().notNull().default([]),
    flagged: boolean()
      .notNull()
      .generatedAlwaysAs(sql`cardinality(flag_reasons) > 0`),
    hours: decimal(),
    reviewedHours: decimal(),
  },
  table => [
    ...ownedConstraints('attendance', table),
    shiftReference('attendance', table),
    mediaReference('check_in', table.talentId, table.checkInPhotoKey),
    mediaReference('check_out', table.talentId, table.checkOutPhotoKey),
    unique('attendance_once').on(table.shiftId, table.talentId),
    listIndex('attendance_by_flag', table, table.flagged),
    check('attendance_span', sql`${table.checkOutAt} > ${table.checkInAt}`),
    check(
      'attendance_hours',
      sql`(${table.hours} is null) = (${table.checkOutAt} is null)`,
    ),
  ],
);

export const refusedAttendance = pgTable(
  'refused_attendance',
  {
    ...ownedColumns,
    shiftId: uuid().notNull(),
    kind: text({ enum: ['check_in', 'check_out'] }).notNull(),
    at: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    distanceM: integer(),
    photoKey: text(),
    note: text().notNull(),
    code: text().$type<RefusalCode>().notNull(),
  },
  table => [
    ...ownedConstraints('refused_attendance', table),
    shiftReference('refused_attendance', table),
    mediaReference('refused_attendance', table.talentId, table.photoKey),
    unique('refused_attendance_once').on(
      table.shiftId,
      table.talentId,
      table.kind,
      table.at,
    ),
  ],
);

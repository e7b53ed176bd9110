import {
  APPLICATION_STATUSES,
  BOOKING_CHECKS,
  CANCELLERS,
  type ShiftTerms,
} from '@callmark/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf } from '../../platform/db/columns';
import { shiftReference } from '../shifts/tables';
import { ownedColumns, ownedConstraints } from '../talent/ownership';

export const applications = pgTable(
  'applications',
  {
    ...ownedColumns,
    shiftId: uuid().notNull(),
    status: text({ enum: APPLICATION_STATUSES }).notNull().default('applied'),
    bookedAt: instant(),
    confirmedAt: instant(),
    releaseRequestedAt: instant(),
    releaseReason: text(),
    agreedTerms: jsonb().$type<ShiftTerms>(),
    reason: text(),
    cancelledAt: instant(),
    cancelledBy: text({ enum: CANCELLERS }),
    /** The checks that the agency overrode to make this booking. */
    overriddenChecks: text({ enum: BOOKING_CHECKS }).array(),
    /** The qualifications that were missing when it did. */
    overriddenQualificationIds: uuid().array(),
  },
  table => [
    ...ownedConstraints('applications', table),
    shiftReference('applications', table),
    uniqueIndex('applications_one_active')
      .on(table.talentId, table.shiftId)
      .where(isOneOf(table.status, ['applied', 'booked'])),
    index('applications_by_shift').on(table.shiftId, table.talentId),
    // Names a person's shifts without reading their applications, which lie on a page each.
    index('applications_shifts_of_talent').on(table.talentId, table.shiftId),
    index('applications_booked')
      .on(table.talentId, table.shiftId)
      .where(isOneOf(table.status, ['booked'])),
    index('applications_overridden')
      .on(table.talentId)
      .where(sql`${table.overriddenChecks} is not null`),
    index('applications_awaiting_release')
      .on(table.agencyId, table.createdAt, table.id)
      .where(
        sql`${table.status} = 'booked' and ${table.releaseRequestedAt} is not null`,
      ),
    index('applications_waiting')
      .on(table.shiftId, table.createdAt, table.id)
      .where(isOneOf(table.status, ['applied'])),
    index('applications_dropped_out')
      .on(table.agencyId, table.cancelledAt)
      .where(isOneOf(table.cancelledBy, ['talent'])),
    check('applications_status', isOneOf(table.status, APPLICATION_STATUSES)),
  ],
);

// Written out, not as parameters, so that a prepared statement can use the
// partial index of active applications.
export const IS_ACTIVE = isOneOf(applications.status, ['applied', 'booked']);
export const IS_BOOKED = isOneOf(applications.status, ['booked']);

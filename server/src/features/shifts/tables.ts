import { LIMITS, PAY_UNITS } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  type ExtraConfigColumn,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant, isOneOf } from '../../platform/db/columns';
import { searchIndex } from '../../platform/db/search';
import { agencyRecordColumns } from '../agencies/tables';
import { events } from '../events/tables';
import { venues } from '../venues/tables';

export const MAX_SHIFT_LENGTH = sql.raw(
  `interval '${LIMITS.spanDays * 24} hours'`,
);

export const shifts = pgTable(
  'shifts',
  {
    ...agencyRecordColumns,
    callTime: instant().notNull(),
    endTime: instant().notNull(),
    spots: integer().notNull(),
    filled: integer().notNull().default(0),
    cancelled: boolean().notNull().default(false),
    /** Never `completed`, which depends on the time of reading. */
    storedStatus: text()
      .notNull()
      .generatedAlwaysAs(
        sql`case when cancelled then 'cancelled' when filled >= spots then 'full' else 'open' end`,
      ),
    title: text().notNull(),
    role: text().notNull(),
    venueName: text().notNull(),
    venueAddress: text().notNull(),
    venueLat: doublePrecision().notNull(),
    venueLng: doublePrecision().notNull(),
    payRate: decimal().notNull(),
    payUnit: text({ enum: PAY_UNITS }).notNull(),
    brief: text().notNull().default(''),
    formIds: uuid().array().notNull().default([]),
    whatsappLink: text(),
    contactName: text(),
    contactPhone: text(),
    termsVersion: integer().notNull().default(1),
    breakMin: integer().notNull().default(0),
    eventId: uuid().references(() => events.id),
    /** A copy of the event's name, so that renaming the event syncs its shifts. */
    eventName: text(),
    venueId: uuid().references(() => venues.id),
    checkInRadiusM: integer(),
    qualificationIds: uuid().array().notNull().default([]),
    minimumAge: integer(),
    autoBook: boolean().notNull().default(false),
    reference: text(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`searchable(title || ' ' || role || ' ' || venue_name || ' ' || coalesce(nullif(event_name, title), '') || ' ' || coalesce(reference, ''))`,
      ),
    cancelReason: text(),
    /** The applications that were cancelled with the shift have the same instant. */
    cancelledAt: instant(),
    /** The end as it was planned, if the agency brought it forward while the shift ran. */
    plannedEndTime: instant(),
  },
  table => [
    unique('shifts_in_agency').on(table.id, table.agencyId),
    ...Object.entries({
      call_time: [],
      status: [table.storedStatus],
      role: [sql`lower(${table.role})`],
    }).map(([name, filter]) =>
      index(`shifts_by_${name}`).on(
        table.agencyId,
        ...filter,
        table.callTime,
        table.id,
        table.endTime,
      ),
    ),
    index('shifts_by_event').on(table.eventId, table.callTime),
    searchIndex('shifts', table.searchText),
    index('shifts_by_reference')
      .on(table.agencyId, sql`lower(${table.reference})`)
      .where(sql`${table.reference} is not null`),
    index('shifts_by_change').on(table.agencyId, table.xid),
    check('shifts_span', sql`${table.endTime} > ${table.callTime}`),
    check(
      'shifts_length',
      sql`${table.endTime} - ${table.callTime} <= ${MAX_SHIFT_LENGTH}`,
    ),
    check('shifts_filled', sql`${table.filled} between 0 and ${table.spots}`),
    check('shifts_rate', sql`${table.payRate} >= 0`),
    check('shifts_unit', isOneOf(table.payUnit, PAY_UNITS)),
  ],
);

/** A row's shift must be of the row's agency. */
export function shiftReference(
  name: string,
  table: Record<'shiftId' | 'agencyId', ExtraConfigColumn>,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${name}_shift`,
    columns: [table.shiftId, table.agencyId],
    foreignColumns: [shifts.id, shifts.agencyId],
  });
}

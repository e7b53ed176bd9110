import type { ListName } from '@callmark/contract';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import type {
  AnyPgColumn,
  PgTable,
  PgUpdateSetSource,
} from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';
import { tombstones } from '../../platform/lists/tables';
import { applications } from '../applications/tables';
import { attendance, refusedAttendance } from '../attendance/tables';
import { availability } from '../availability/tables';
import { documents } from '../documents/tables';
import { expenses } from '../expenses/tables';
import { formResponses } from '../forms/tables';
import { hoursQueries } from '../hours-queries/tables';
import { notifications } from '../notifications/tables';
import { offers } from '../offers/tables';
import { qualificationChecks } from '../qualifications/tables';
import { timeOff } from '../time-off/tables';
import { timesheetQueue, timesheets } from '../timesheets/tables';

type OwnedTable = PgTable & { talentId: AnyPgColumn };
type Step = (tx: Database, talentId: string) => PromiseLike<unknown>;

const NOBODY = '00000000-0000-0000-0000-000000000000';

function remove(table: OwnedTable, only?: SQL): Step {
  return (tx, talentId) =>
    tx.delete(table).where(and(eq(table.talentId, talentId), only));
}

function blank<Table extends OwnedTable>(
  table: Table,
  values: PgUpdateSetSource<Table>,
): Step {
  return (tx, talentId) =>
    tx.update(table).set(values).where(eq(table.talentId, talentId));
}

/** Whether the row's shift has a timesheet, or will have one when it ends. */
function hasTimesheet(row: Record<'talentId' | 'shiftId', AnyPgColumn>): SQL {
  const [stored, queued] = [timesheets, timesheetQueue].map(
    table => sql`exists (select from ${table}
      where ${table.talentId} = ${row.talentId} and ${table.shiftId} = ${row.shiftId})`,
  );
  return sql`(${stored} or ${queued})`;
}

/** A later booking can be the reason why cancellation pay has lapsed. */
const BEARS_ON_PAY = sql`(${hasTimesheet(applications)} or exists (
  select from ${timesheets} where ${timesheets.talentId} = ${applications.talentId}
    and ${applications.bookedAt} between (${timesheets.cancellation} ->> 'at')::timestamptz and ${timesheets.reachTo}))`;

/** What an erasure does with each kind of record. The times and sums that pay is worked out from stay. */
const STEPS = {
  shifts: [],
  forms: [],
  qualifications: [],
  payRules: [],
  payments: [],
  adjustments: [],

  availability: [remove(availability)],
  documents: [remove(documents)],
  formResponses: [remove(formResponses)],
  notifications: [remove(notifications)],
  offers: [remove(offers)],
  qualificationChecks: [remove(qualificationChecks)],
  timeOff: [remove(timeOff)],

  timesheets: [blank(timesheets, { note: null })],
  hoursQueries: [blank(hoursQueries, { note: '', reviewerNote: null })],
  applications: [
    remove(applications, not(BEARS_ON_PAY)),
    blank(applications, {
      releaseReason: null,
      reason: null,
      overriddenChecks: null,
      overriddenQualificationIds: null,
    }),
  ],
  attendance: [
    blank(attendance, {
      checkInLat: null,
      checkInLng: null,
      checkInAccuracyM: null,
      checkInDistanceM: null,
      checkInPhotoKey: null,
      checkInNote: '',
      checkOutLat: null,
      checkOutLng: null,
      checkOutAccuracyM: null,
      checkOutDistanceM: null,
      checkOutPhotoKey: null,
      checkOutNote: '',
      reviewerNote: null,
    }),
  ],
  refusedAttendance: [
    remove(refusedAttendance, not(hasTimesheet(refusedAttendance))),
    blank(refusedAttendance, {
      lat: null,
      lng: null,
      accuracyM: null,
      distanceM: null,
      photoKey: null,
      note: '',
    }),
  ],
  expenses: [
    remove(expenses, eq(expenses.status, 'rejected')),
    blank(expenses, { receiptKey: null, note: '', reviewerNote: null }),
  ],
} satisfies Record<ListName | 'refusedAttendance', Step[]>;

/** Afterwards no record names any of the person's files. */
export async function removePersonalRecords(
  tx: Database,
  talentId: string,
): Promise<void> {
  // The agency's console still needs each bare id, to delete its own copy.
  const last = blank(tombstones, { talentId: NOBODY });
  for (const step of [...Object.values(STEPS).flat(), last]) {
    await step(tx, talentId);
  }
}

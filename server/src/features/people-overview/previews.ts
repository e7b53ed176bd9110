import type { Departure, ErasurePreview } from '@callmark/contract';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { jsonObject } from '../../platform/db/json';
import { found } from '../../platform/refusal';
import { adjustments } from '../adjustments/tables';
import { IS_CHECKED_IN } from '../applications/records';
import { applications, IS_BOOKED } from '../applications/tables';
import { documents } from '../documents/tables';
import { expenses } from '../expenses/tables';
import { formResponses } from '../forms/tables';
import { media } from '../media/tables';
import { payments } from '../payments/tables';
import { settlementOf } from '../privacy/settlement';
import { qualificationChecks } from '../qualifications/tables';
import { previewCancellation } from '../schedule/cancellation';
import { shifts } from '../shifts/tables';
import { timeOff } from '../time-off/tables';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { timesheets } from '../timesheets/tables';
import { IS_UPCOMING } from './person-shifts';

export async function previewDeparture(
  db: Database,
  caller: AgencyCaller,
  talentId: string,
): Promise<Departure> {
  const upcoming = await db
    .select({
      shiftId: shifts.id,
      status: applications.status,
      stands: sql<boolean>`${IS_BOOKED} and (${shifts.callTime} <= now() or ${IS_CHECKED_IN})`,
    })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(and(eq(applications.talentId, talentId), IS_UPCOMING));
  const lost = upcoming.filter(({ stands }) => !stands);
  const booked = lost.filter(({ status }) => status === 'booked');
  const { amount } = await previewCancellation(db, caller, {
    ids: booked.map(({ shiftId }) => shiftId),
    talentIds: [talentId],
  });
  return {
    bookings: booked.length,
    applications: lost.length - booked.length,
    cancellationPay: amount,
    isWorking: lost.length < upcoming.length,
  };
}

export async function previewErasure(
  db: Database,
  caller: AgencyCaller,
  talentId: string,
): Promise<ErasurePreview> {
  const theirs = (
    table: PgTable & { talentId: AnyPgColumn },
    only?: SQL,
  ): SQL<number> =>
    sql`(select count(*) from ${table} where ${and(eq(table.talentId, talentId), only)})`;
  const goes: SQL<ErasurePreview['goes']> = jsonObject({
    documents: theirs(documents),
    checks: theirs(qualificationChecks),
    formResponses: theirs(formResponses),
    timeOff: theirs(timeOff),
    files: theirs(media),
  });
  const stays: SQL<ErasurePreview['stays']> = jsonObject({
    timesheets: theirs(timesheets),
    expenses: theirs(expenses, ne(expenses.status, 'rejected')),
    adjustments: theirs(adjustments),
    payments: theirs(payments),
  });

  await catchUpTimesheets(db, { agencyId: caller.agency.id, talentId });
  const { rows } = await db.execute<Pick<ErasurePreview, 'goes' | 'stays'>>(
    sql`select ${goes} as goes, ${stays} as stays`,
  );
  return {
    ...found(rows),
    ...(await previewDeparture(db, caller, talentId)),
    settlement: await settlementOf(db, caller.agency, talentId),
  };
}

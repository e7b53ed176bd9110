import { isDeepStrictEqual } from 'node:util';
import {
  type agencyEndpoints,
  changesBetween,
  type ParsedOf,
  type Shift,
  spanFault,
} from '@callmark/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { found, Refusal, refuseField } from '../../platform/refusal';
import { cancelApplications } from '../applications/cancel';
import { applications, IS_BOOKED } from '../applications/tables';
import { attendance } from '../attendance/tables';
import { audit } from '../audit/audit';
import { hoursQueries } from '../hours-queries/tables';
import { notify } from '../notifications/notify';
import { lockShift } from '../shifts/lock';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { termsOf } from '../shifts/terms';
import { requireOwnForms } from './own-forms';

type ShiftEdits = ParsedOf<typeof agencyEndpoints.editShift>['body'];

async function save(
  tx: Database,
  caller: AgencyCaller,
  before: Shift,
  verb: 'edited' | 'cancelled',
  after: Partial<typeof shifts.$inferInsert>,
): Promise<Shift> {
  const { id } = before;
  const saved = await tx
    .update(shifts)
    .set(after)
    .where(eq(shifts.id, id))
    .returning({ record: shiftJson });
  await audit(tx, caller, [
    { action: `shift.${verb}`, recordId: id, shiftId: id, before, after },
  ]);
  return found(saved).record;
}

async function requireAllowed(
  tx: Database,
  before: Shift,
  wanted: Shift,
): Promise<void> {
  if (before.status === 'cancelled') {
    throw new Refusal('shift_cancelled');
  }
  refuseField('endTime', spanFault(wanted.callTime, wanted.endTime));
  if (wanted.spots < before.filled) {
    throw new Refusal('spots_below_filled');
  }
  if (
    changesBetween(before, wanted).includes('rate') &&
    ((await tx.$count(attendance, eq(attendance.shiftId, before.id))) > 0 ||
      (await tx.$count(hoursQueries, eq(hoursQueries.shiftId, before.id))) > 0)
  ) {
    throw new Refusal('rate_fixed');
  }
}

async function notifyBooked(
  tx: Database,
  agency: AgencyRules,
  before: Shift,
  shift: Shift,
): Promise<void> {
  const changes = changesBetween(before, shift);
  if (changes.length === 0) {
    return;
  }
  const booked = and(eq(applications.shiftId, shift.id), IS_BOOKED);
  if (changes.some(change => change !== 'rate')) {
    await tx
      .update(applications)
      .set({ confirmedAt: null })
      .where(and(booked, isNotNull(applications.confirmedAt)));
  }
  const people = await tx
    .select({ talentId: applications.talentId, recordId: applications.id })
    .from(applications)
    .where(booked);
  const details = {
    kind: 'shift_changed',
    shift: termsOf(shift),
    before: termsOf(before),
    currency: agency.currency,
  } as const;
  await notify(
    tx,
    agency,
    people.map(person => ({ ...person, shiftId: shift.id, details })),
  );
}

export function editShift(
  db: Database,
  caller: AgencyCaller,
  id: string,
  edits: ShiftEdits,
): Promise<Shift> {
  return db.transaction(async tx => {
    const before = await lockShift(tx, caller, id, 'update');
    const wanted = { ...before, ...edits };
    if (isDeepStrictEqual(before, wanted)) {
      return before;
    }
    await requireAllowed(tx, before, wanted);
    await requireOwnForms(tx, caller, edits.formIds);
    const shift = await save(tx, caller, before, 'edited', edits);
    await notifyBooked(tx, caller.agency, before, shift);
    return shift;
  });
}

/** A shift may be called off while it runs. Time already clocked stays payable. */
export function cancelShift(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<Shift> {
  return db.transaction(async tx => {
    const shift = await lockShift(tx, caller, id, 'update');
    if (shift.status === 'cancelled') {
      return shift;
    }
    if (shift.status === 'completed') {
      throw new Refusal('shift_ended');
    }
    const people = await cancelApplications(
      tx,
      caller,
      eq(applications.shiftId, id),
    );
    const details = {
      kind: 'shift_cancelled',
      scope: 'shift',
      shift: termsOf(shift),
    } as const;
    await notify(
      tx,
      caller.agency,
      people.map(person => ({ ...person, details })),
    );
    return save(tx, caller, shift, 'cancelled', { cancelled: true });
  });
}

import {
  type FieldFaults,
  newShiftSchema,
  type PlacedShift,
  type Shift,
  spanFault,
} from '@callmark/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { derivedId } from '../../platform/db/derived-id';
import { forms } from '../forms/tables';
import { addShifts } from '../publishing/add-shifts';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import * as cell from './cells';
import { phone } from './digits';
import { CellFault } from './faults';
import { type ImportJob, type ImportReport, importRows } from './import-rows';
import { identityOf, type RowFormat } from './rows';

const OVERNIGHT =
  "The end must be after the start. A shift that runs past midnight ends on the next day's date.";

export const SHIFT_FORMAT: RowFormat<PlacedShift> = {
  schema: newShiftSchema.safeExtend({
    venueName: newShiftSchema.shape.venueName.unwrap(),
    venueAddress: newShiftSchema.shape.venueAddress.unwrap(),
    venueLat: newShiftSchema.shape.venueLat.unwrap(),
    venueLng: newShiftSchema.shape.venueLng.unwrap(),
  }),
  identity: [
    'title',
    'role',
    'venueName',
    'venueAddress',
    'callTime',
    'endTime',
  ],
  check({ callTime, endTime }): FieldFaults {
    const fault = callTime && endTime && spanFault(callTime, endTime);
    if (!fault) {
      return {};
    }
    return { endTime: endTime < callTime ? OVERNIGHT : fault };
  },
  readers: {
    title: cell.line,
    role: cell.line,
    venueName: cell.line,
    venueAddress: cell.line,
    venueLat: cell.degrees,
    venueLng: cell.degrees,
    callTime: cell.instant,
    endTime: cell.instant,
    payRate: cell.money,
    payUnit: cell.oneOf({
      hour: /^(p[eo]r |\/)?(hour(s|ly)?|horas?|hr?)$/i,
      shift: /^(p[eo]r |\/)?(shift|turno)$/i,
    }),
    spots: cell.count,
    brief: cell.paragraphs,
    formIds: cell.list,
    whatsappLink: cell.line,
    contactName: cell.line,
    contactPhone: phone,
  },
};

/**
 * An id made from the row, which finds the shift again after it has
 * been moved or renamed. Stored shifts depend on it, so it must never change.
 */
function importedId(agencyId: string, shift: PlacedShift): string {
  return derivedId(agencyId, identityOf(SHIFT_FORMAT, shift));
}

async function findShifts(
  tx: Database,
  agencyId: string,
  wanted: PlacedShift[],
): Promise<(Shift | undefined)[]> {
  const ids = wanted.map(shift => importedId(agencyId, shift));
  const callTimes = [...new Set(wanted.map(shift => shift.callTime))];
  const rows = await tx
    .select({ record: shiftJson })
    .from(shifts)
    .where(
      and(
        eq(shifts.agencyId, agencyId),
        or(
          sql`${shifts.id} = any(${sql.param(ids)})`,
          sql`${shifts.callTime} = any(${sql.param(callTimes)})`,
        ),
      ),
    );
  // A shift matches the row that it was imported from, and also a row with its current values.
  const known = new Map([
    ...rows.map(({ record }) => [record.id, record] as const),
    ...rows.map(
      ({ record }) => [importedId(agencyId, record), record] as const,
    ),
  ]);
  return ids.map(id => known.get(id));
}

async function ownFormsReader(
  tx: Database,
  agencyId: string,
): Promise<cell.Reader> {
  const rows = await tx
    .select({ id: forms.id })
    .from(forms)
    .where(eq(forms.agencyId, agencyId));
  const ownForms = new Set(rows.map(({ id }) => id));
  return text => {
    const ids = cell.list(text);
    if (!ids.every(id => ownForms.has(id))) {
      throw new CellFault("Write the ids of this agency's forms.");
    }
    return ids;
  };
}

export async function importShifts(
  tx: Database,
  job: ImportJob,
): Promise<ImportReport> {
  const agencyId = job.agency.id;
  const formIds = await ownFormsReader(tx, agencyId);
  const format = {
    ...SHIFT_FORMAT,
    readers: { ...SHIFT_FORMAT.readers, formIds },
  };
  return importRows(tx, job, format, {
    findStored: wanted => findShifts(tx, agencyId, wanted),
    add: batch =>
      addShifts(
        tx,
        { kind: 'admin', agency: job.agency },
        batch.map(shift => ({ ...shift, id: importedId(agencyId, shift) })),
      ),
  });
}

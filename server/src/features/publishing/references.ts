import {
  type FieldFaults,
  type NewShift,
  venueFieldsOf,
  type Shift,
} from '@callmark/contract';
import { and } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { readRecord } from '../../platform/lists/records';
import type { ListedTable } from '../../platform/lists/spec';
import { Refusal } from '../../platform/refusal';
import { events } from '../events/tables';
import { forms } from '../forms/tables';
import { qualifications } from '../qualifications/tables';
import { shiftList } from '../shifts/records';
import { venues } from '../venues/tables';

type References = Partial<
  Pick<NewShift, 'eventId' | 'venueId' | 'formIds' | 'qualificationIds'>
>;

const PLACE = ['venueName', 'venueAddress', 'venueLat', 'venueLng'] as const;
type Place = Pick<Shift, (typeof PLACE)[number]>;

/** What a shift keeps a copy of. */
type Copied = Partial<Place & Pick<Shift, 'eventName' | 'checkInRadiusM'>>;

function idsIn(named: References[keyof References]): string[] {
  return typeof named === 'string' ? [named] : (named ?? []);
}

/** Locked against edits, so that one made meanwhile cannot miss the shift. */
async function lockOwn<Table extends ListedTable>(
  tx: Database,
  caller: AgencyCaller,
  table: Table,
  ids: readonly string[],
): Promise<Map<unknown, Table['$inferSelect']>> {
  if (ids.length === 0) {
    return new Map();
  }
  const rows = await tx
    .select()
    .from<ListedTable>(table)
    .where(and(inScope(table, caller), isAnyId(table.id, ids)))
    .for('share');
  return new Map(rows.map(row => [row.id, row]));
}

/**
 * Reads the events, venues, forms and qualifications that these shifts name. The answer gives
 * what a shift copies from them, or refuses one that names something which is not the agency's.
 */
export async function readReferences(
  tx: Database,
  caller: AgencyCaller,
  all: readonly References[],
): Promise<(shift: References, faultPrefix?: string) => Copied> {
  const own = <Table extends ListedTable>(
    table: Table,
    field: keyof References,
  ): Promise<Map<unknown, Table['$inferSelect']>> =>
    lockOwn(
      tx,
      caller,
      table,
      all.flatMap(shift => idsIn(shift[field])),
    );
  const known = {
    eventId: await own(events, 'eventId'),
    venueId: await own(venues, 'venueId'),
    formIds: await own(forms, 'formIds'),
    qualificationIds: await own(qualifications, 'qualificationIds'),
  };

  return (shift, faultPrefix = '') => {
    const faults: FieldFaults = {};
    for (const field of Object.keys(known) as (keyof References)[]) {
      if (!idsIn(shift[field]).every(id => known[field].has(id))) {
        faults[faultPrefix + field] = 'unknown_record';
      }
    }
    if (Object.keys(faults).length > 0) {
      throw new Refusal('invalid', { faults });
    }
    const venue = known.venueId.get(shift.venueId);
    return {
      ...(venue && {
        checkInRadiusM: venue.checkInRadiusM,
        ...venueFieldsOf(venue),
      }),
      ...(shift.eventId !== undefined && {
        eventName: known.eventId.get(shift.eventId)?.name ?? null,
      }),
    };
  };
}

/**
 * A shift's edits, checked and completed from what they name. Another `venueId` brings that venue's place
 * and radius, and a place typed by hand leaves the saved venue. Call it before locking people or the shift.
 */
export async function withReferences<Edits extends References & Copied>(
  tx: Database,
  caller: AgencyCaller,
  edits: Edits,
  shiftId: string,
): Promise<Edits & References & Copied> {
  const shift = await readRecord(tx, shiftList, caller, shiftId);
  const copyFor = await readReferences(tx, caller, [edits]);
  const { eventName, ...ofVenue } = copyFor(edits);
  const named = { ...edits, ...(eventName !== undefined && { eventName }) };
  const isEdited = (field: keyof (References & Copied)): boolean =>
    edits[field] !== undefined && edits[field] !== shift[field];

  if (isEdited('venueId')) {
    const { checkInRadiusM } = edits;
    return {
      ...named,
      ...ofVenue,
      ...(isEdited('checkInRadiusM') && { checkInRadiusM }),
    };
  }
  return PLACE.some(isEdited) ? { ...named, venueId: null } : named;
}

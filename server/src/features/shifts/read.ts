import {
  addDays,
  type endpoints,
  type Page,
  type ParsedOf,
  type Shift,
  startOfDay,
  toIso,
} from '@callmark/contract';
import { type Caller, rightsOf } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { scopedRow } from '../../platform/db/scope';
import type { JsonText } from '../../platform/http/json-text';
import { createList } from '../../platform/lists/list';
import type { ListSpec } from '../../platform/lists/spec';
import { shiftJson, talentShiftJson } from './records';
import { shifts } from './tables';

type ShiftList<Item> = (call: {
  caller: Caller;
  query: ParsedOf<typeof endpoints.listShifts>['query'];
}) => Promise<JsonText<Page<Item>>>;

export function findShift(
  db: Database,
  caller: Caller,
  id: string,
): Promise<{ record: Shift }[]> {
  const { onlyTalentId } = rightsOf(caller);
  const record =
    onlyTalentId === null ? shiftJson : talentShiftJson(onlyTalentId);
  return db
    .select({ record })
    .from(shifts)
    .where(scopedRow(shifts, caller, id));
}

export function createShiftList<Item extends Shift>(
  db: Database,
  spec: ListSpec<Item>,
): ShiftList<Item> {
  const list = createList(db, spec);
  return ({ caller, query: { status, from, to, ...query } }) => {
    const zone = caller.agency.timezone;
    return list({
      caller,
      query: {
        ...query,
        ...(status && { [status]: true }),
        callFrom: from && toIso(startOfDay(from, zone)),
        callBefore: to && toIso(startOfDay(addDays(to, 1), zone)),
      },
    });
  };
}

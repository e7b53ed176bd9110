import {
  addDays,
  type endpoints,
  type Page,
  type ParsedOf,
  type Shift,
  startOfDay,
  toIso,
} from '@callmark/contract';
import type { Database } from '../db/database';
import type { AgencyCaller, TalentCaller } from '../http/caller';
import type { JsonText } from '../http/json-text';
import { createList } from '../lists/list';
import type { ListSpec } from '../lists/spec';
import { scopedRow } from '../talent/ownership';
import { shiftJson, talentShiftJson } from './records';
import { shifts } from './tables';

type Caller = AgencyCaller | TalentCaller;

type ShiftList = (call: {
  caller: Caller;
  query: ParsedOf<typeof endpoints.listShifts>['query'];
}) => Promise<JsonText<Page<Shift>>>;

export function findShift(
  db: Database,
  caller: Caller,
  id: string,
): Promise<{ record: Shift }[]> {
  const record =
    'talentId' in caller ? talentShiftJson(caller.talentId) : shiftJson;
  return db
    .select({ record })
    .from(shifts)
    .where(scopedRow(shifts, caller, id));
}

export function createShiftList(
  db: Database,
  spec: ListSpec<Shift>,
): ShiftList {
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

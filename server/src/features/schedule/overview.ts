import {
  type CrewGroup,
  type CrewOverview,
  dayOf,
  type EventOverview,
  type ShiftOverview,
} from '@callmark/contract';
import { eq, type SQL, sql } from 'drizzle-orm';
import { type AgencyCaller, rightsOf } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { inScope, scopedRow } from '../../platform/db/scope';
import { readRecord } from '../../platform/lists/records';
import { found } from '../../platform/refusal';
import { applications } from '../applications/tables';
import { eventList } from '../events/records';
import { formResponses, forms } from '../forms/tables';
import { qualifications } from '../qualifications/tables';
import { HAS_WORK_ON_RECORD } from '../scheduling/edit-limits';
import { shifts } from '../shifts/tables';
import { FILL, isoOf, waitingInAll } from './fill';
import { scheduleList, seesApplicants } from './records';
import { GROUPS } from './standing';

async function readCrewOverview(
  db: Database,
  caller: AgencyCaller,
  itsShifts: SQL,
): Promise<CrewOverview> {
  const shiftIds = sql`array(select ${shifts.id} from ${shifts} where ${itsShifts})`;
  function countOf(group: CrewGroup, what = sql`*`): SQL<number> {
    const { table, where } = GROUPS[group];
    return sql`(select count(${what})::int from ${table}
      where ${table.shiftId} = any(${shiftIds}) and ${where} and ${inScope(table, caller)})`;
  }
  const responses = sql`from ${formResponses}
    where ${formResponses.shiftId} = any(${shiftIds}) and ${rightsOf(caller).allows('forms')}`;

  const overview: SQL<CrewOverview> = jsonObject({
    crew: jsonObject({
      booked: countOf('booked'),
      applied: countOf('applied'),
      offered: countOf('offered'),
      off: countOf('off'),
    }),
    people: countOf('booked', sql`distinct ${applications.talentId}`),
    forms: jsonArray(
      jsonObject({
        id: forms.id,
        name: forms.name,
        responses: sql<number>`(select count(*)::int ${responses} and ${formResponses.formId} = ${forms.id})`,
      }),
      sql`from ${forms} where ${forms.id} = any(array(
          select unnest(${shifts.formIds}) from ${shifts} where ${itsShifts}
          union select ${formResponses.formId} ${responses}))
        order by ${forms.name}`,
    ),
  });
  const { rows } = await db.execute<{ overview: CrewOverview }>(
    sql`select ${overview} as overview`,
  );
  return found(rows).overview;
}

export async function readEventOverview(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<EventOverview> {
  const event = await readRecord(db, eventList, caller, id);
  const itsShifts = eq(shifts.eventId, id);
  const [totals, crew] = await Promise.all([
    db
      .select({
        fill: { ...FILL, ...waitingInAll(seesApplicants(caller)) },
        callTimes: sql<
          string[] | null
        >`array_agg(distinct ${isoOf(sql`${shifts.callTime}`)})`,
        venues: sql<string[] | null>`array_agg(distinct ${shifts.venueName})`,
      })
      .from(shifts)
      .where(itsShifts),
    readCrewOverview(db, caller, itsShifts),
  ]);
  const { fill, callTimes, venues } = found(totals);
  const days = callTimes?.map(at => dayOf(at, caller.agency.timezone));
  return {
    ...crew,
    event,
    fill,
    days: [...new Set(days)].sort(),
    venues: venues ?? [],
  };
}

export async function readShiftOverview(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<ShiftOverview> {
  const { own } = found(
    await db
      .select({
        own: jsonObject({
          shift: scheduleList(seesApplicants(caller)).json,
          isWorked: sql<boolean>`${HAS_WORK_ON_RECORD}`,
          qualifications: jsonArray(
            qualifications.name,
            sql`from ${qualifications} where ${qualifications.id} = any(${shifts.qualificationIds}) order by 1`,
          ),
        }),
      })
      .from(shifts)
      .where(scopedRow(shifts, caller, id)),
  );
  return { ...own, ...(await readCrewOverview(db, caller, eq(shifts.id, id))) };
}

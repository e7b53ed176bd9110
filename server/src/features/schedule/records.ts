import {
  type NamedFormResponse,
  namedFormResponseSchema,
  type ScheduledShift,
  scheduledShiftSchema,
} from '@callmark/contract';
import { not, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { type Caller, rightsOf } from '../../platform/caller';
import { jsonOf, jsonValue } from '../../platform/db/json';
import { hasLongestWord, hasWords } from '../../platform/db/search';
import { type ListSpec, matching, type Part } from '../../platform/lists/spec';
import { events } from '../events/tables';
import { formResponses } from '../forms/tables';
import { shiftList, shiftStatus } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { FULL_NAME } from '../talent/records';
import { talent } from '../talent/tables';
import { waitingOn } from './fill';

export function seesApplicants(caller: Caller): boolean {
  return rightsOf(caller).onlyEventIds === null;
}

function ofEvent(column: PgColumn): SQL<string | null> {
  return sql`(select ${column} from ${events} where ${events.id} = ${shifts.eventId})`;
}

export const CLIENT = ofEvent(events.client);

function likelyEvents(search: string | Placeholder): SQL {
  return sql`select ${events.id} from ${events} where ${hasLongestWord(events.searchText, search)}`;
}

/** Each word may be the shift's or its event's. The longest is tried first, which spares most shifts a lookup of their event. */
export function shiftMatches(search: string | Placeholder): SQL {
  const { searchText, eventId } = shifts;
  const bothTexts = sql`concat_ws(' ', ${searchText}, ${ofEvent(events.searchText)})`;
  return sql`case when ${hasLongestWord(searchText, search)} or ${eventId} in (${likelyEvents(search)})
    then ${hasWords(bothTexts, search)} else false end`;
}

const SEARCH = sql.placeholder('search');

/** So many of the next shifts show whether a search will soon fill a page by reading on. */
const SAMPLED = 200;

/** No index finds a word of under three letters. */
const IS_COMMON = sql`(${SEARCH} !~ '\\w{3}' or exists (
  select from (select * from ${shifts} where ${shifts.agencyId} = ${sql.placeholder('agencyId')} and ${shifts.callTime} >= now()
    order by ${shifts.callTime}, ${shifts.id} limit ${sql.raw(String(SAMPLED))}) ${shifts}
  where ${shiftMatches(SEARCH)}))`;

/** A common word is met soonest by reading in order. A rare one is looked up, or every shift to come would be read. */
const SEARCH_PARTS: Part[] = [
  { where: IS_COMMON },
  {
    where: not(IS_COMMON),
    among: sql`select ${shifts.id} from ${shifts} where ${hasLongestWord(shifts.searchText, SEARCH)}
      union all select ${shifts.id} from ${shifts} where ${shifts.eventId} = any(array(${likelyEvents(SEARCH)}))`,
  },
];

export function scheduleList(
  withApplicants: boolean,
): ListSpec<ScheduledShift> {
  return {
    ...shiftList,
    json: jsonOf(shifts, scheduledShiftSchema, {
      ...waitingOn(withApplicants),
      status: shiftStatus,
      client: CLIENT,
    }),
    filters: {
      ...shiftList.filters,
      search: shiftMatches(SEARCH),
    },
    parts: filters =>
      filters.includes('search') ? SEARCH_PARTS : [{ where: sql`true` }],
  };
}

function ofShift(column: PgColumn): SQL {
  return sql`(select ${jsonValue(column)} from ${shifts} where ${shifts.id} = ${formResponses.shiftId})`;
}

export const formAnswerList: ListSpec<NamedFormResponse> = {
  table: formResponses,
  json: jsonOf(formResponses, namedFormResponseSchema, {
    status: sql`'submitted'`,
    name: sql`(select ${FULL_NAME} from ${talent} where ${talent.id} = ${formResponses.talentId})`,
    role: ofShift(shifts.role),
    callTime: ofShift(shifts.callTime),
  }),
  filters: {
    ...matching(formResponses, 'formId', 'shiftId'),
    eventId: sql`${formResponses.shiftId} = any(array(
      select ${shifts.id} from ${shifts} where ${shifts.eventId} = ${sql.placeholder('eventId')}))`,
  },
};

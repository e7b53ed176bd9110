import { type SearchResults, searchResultsSchema } from '@callmark/contract';
import { and, desc, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAmongFirstMatches } from '../../platform/db/first-matches';
import { jsonArray, jsonOf } from '../../platform/db/json';
import { inScope } from '../../platform/db/scope';
import { matchesWords } from '../../platform/db/search';
import { eventCallTimes } from '../events/records';
import { events } from '../events/tables';
import { shifts } from '../shifts/tables';
import { searchTextFor } from '../talent/records';
import { talent } from '../talent/tables';
import { venues } from '../venues/tables';

type Finder<Kind extends keyof SearchResults> = (
  caller: AgencyCaller,
  words: string[],
) => SQL<SearchResults[Kind]>;

const OF_EACH_KIND = 5;
/** This many matches are read and ranked, and the best of them are returned. */
const PEOPLE_RANKED = 30;

const { shape } = searchResultsSchema;

/** First those whose name begins as the search does, then those with any word that does. */
export const findPeople: Finder<'people'> = (caller, words) => {
  const { searchText, id } = talent;
  const among = inScope(talent, caller);
  const filter = matchesWords(searchTextFor(caller), words);
  const typed = sql`searchable(${words.join(' ')})`;
  const nextByName = sql`select * from ${talent} where ${among} and ${searchText} >= ${typed}
    order by ${searchText}, ${id} limit ${OF_EACH_KIND}`;
  const anywhere = isAmongFirstMatches(talent, {
    among,
    order: [searchText, id],
    filter,
    limit: PEOPLE_RANKED,
  });
  return jsonArray(
    jsonOf(talent, shape.people.element),
    sql`from (
      with named as (select * from (${nextByName}) ${talent} where starts_with(${searchText}, ${typed}) and ${filter})
      select * from named
      union all
      select * from ${talent} where (select count(*) from named) < ${OF_EACH_KIND}
        and ${anywhere} and ${id} not in (select id from named)) ${talent}
    order by starts_with(${searchText}, ${typed}) desc, strpos(${searchText}, ' ' || ${typed}) = 0, ${searchText}
    limit ${OF_EACH_KIND}`,
  );
};

export const findEvents: Finder<'events'> = (caller, words) =>
  jsonArray(
    jsonOf(events, shape.events.element, eventCallTimes),
    sql`from ${events} where ${isAmongFirstMatches(events, {
      among: inScope(events, caller),
      order: [desc(events.createdAt), desc(events.id)],
      filter: matchesWords(events.searchText, words),
      limit: OF_EACH_KIND,
    })} order by ${events.createdAt} desc`,
  );

/** A shift that began this morning is still one of the next. */
const LATELY = sql`now() - interval '12 hours'`;
const NEXT_THEN_LATEST = [
  sql`${shifts.callTime} < ${LATELY}`,
  sql`greatest(${shifts.callTime}, ${LATELY})`,
  desc(shifts.callTime),
  shifts.id,
];

export const findShifts: Finder<'shifts'> = (caller, words) =>
  jsonArray(
    jsonOf(shifts, shape.shifts.element),
    sql`from ${shifts} where ${isAmongFirstMatches(shifts, {
      among: and(inScope(shifts, caller), sql`${shifts.callTime} >= ${LATELY}`),
      order: [shifts.callTime, shifts.id],
      filter: matchesWords(shifts.searchText, words),
      limit: OF_EACH_KIND,
      otherwise: { among: inScope(shifts, caller), order: NEXT_THEN_LATEST },
    })} order by ${sql.join(NEXT_THEN_LATEST, sql`, `)}`,
  );

export const findVenues: Finder<'venues'> = (caller, words) =>
  jsonArray(
    jsonOf(venues, shape.venues.element),
    sql`from ${venues} where ${isAmongFirstMatches(venues, {
      among: inScope(venues, caller),
      order: [sql`lower(${venues.name})`],
      filter: matchesWords(venues.searchText, words),
      limit: OF_EACH_KIND,
    })} order by lower(${venues.name})`,
  );

import { agencyEndpoints, type SearchResults } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { wordsOf } from '../../platform/db/search';
import type { Route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { findEvents, findPeople, findShifts, findVenues } from './find';

export function searchRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.search, async ({ caller, query }) => {
    const words = wordsOf(query.search);
    if (words.length === 0) {
      return { people: [], events: [], shifts: [], venues: [] };
    }
    const { rows } = await db.execute<SearchResults>(sql`select
      ${findPeople(caller, words)} as people, ${findEvents(caller, words)} as events,
      ${findShifts(caller, words)} as shifts, ${findVenues(caller, words)} as venues`);
    return found(rows);
  });
}

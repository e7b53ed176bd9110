import { type Profile, profileSchema } from '@callmark/contract';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { type Caller, rightsOf } from '../../platform/caller';
import { jsonOf } from '../../platform/db/json';
import { hasIndexedWords } from '../../platform/db/search';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { calendarFeeds } from '../calendar/tables';
import { talent } from './tables';

export const profileJson = jsonOf(talent, profileSchema, {
  authUserId: sql`${talent.id}`,
  hasPassword: sql`${talent.passwordHash} is not null`,
  hasCalendarFeed: sql`(select count(*) > 0 from ${calendarFeeds} where ${calendarFeeds.talentId} = ${talent.id})`,
});

/** The last name may be empty. */
export const FULL_NAME = sql<string>`trim(${talent.firstName} || ' ' || ${talent.lastName})`;

/** Neither deactivated nor erased. */
export const hasAccess = sql<boolean>`(${talent.status} in ('invited', 'active'))`;

/** No index holds this, and none is needed to search a few events' crews. */
const NAME_AND_EMAIL = sql`searchable(concat_ws(' ', ${talent.firstName}, ${talent.lastName}, ${talent.email}))`;

/** What a search for people reads. A match would give away a payroll reference to someone who may not see it. */
export function searchTextFor(caller: Caller): SQLWrapper {
  return rightsOf(caller).allows('confidential')
    ? talent.searchText
    : NAME_AND_EMAIL;
}

export function talentListSearching(text: SQLWrapper): ListSpec<Profile> {
  return {
    table: talent,
    json: profileJson,
    filters: {
      ...matching(talent, 'status'),
      search: hasIndexedWords(text, sql.placeholder('search')),
      deletionRequested: sql`(${talent.deletionRequestedAt} is not null) = ${sql.placeholder('deletionRequested')}`,
    },
  };
}

export const talentList = talentListSearching(talent.searchText);

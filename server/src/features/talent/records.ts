import { type Profile, profileSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { calendarFeeds } from '../calendar/tables';
import { talent } from './tables';

export const profileJson = jsonOf(talent, profileSchema, {
  authUserId: sql`${talent.id}`,
  hasPassword: sql`${talent.passwordHash} is not null`,
  hasCalendarFeed: sql`(select count(*) > 0 from ${calendarFeeds} where ${calendarFeeds.talentId} = ${talent.id})`,
});

/** Neither deactivated nor erased. */
export const hasAccess = sql<boolean>`(${talent.status} in ('invited', 'active'))`;

/** A `like` pattern for each word of the search, in which `%` and `_` stand for themselves. */
const SEARCH_WORDS = sql`array(
  select '%' || regexp_replace(word, '[%_\\\\]', '\\\\\\&', 'g') || '%'
  from regexp_split_to_table(searchable(${sql.placeholder('search')}), '[\\s\\u00a0,]+') word)`;

export const talentList: ListSpec<Profile> = {
  table: talent,
  json: profileJson,
  filters: {
    ...matching(talent, 'status'),
    search: sql`${talent.searchText} like all (${SEARCH_WORDS})`,
    deletionRequested: sql`(${talent.deletionRequestedAt} is not null) = ${sql.placeholder('deletionRequested')}`,
  },
};

import { type Profile, profileSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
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

export const talentList: ListSpec<Profile> = {
  table: talent,
  json: profileJson,
  filters: {
    ...matching(talent, 'status'),
    search: hasIndexedWords(talent.searchText, sql.placeholder('search')),
    deletionRequested: sql`(${talent.deletionRequestedAt} is not null) = ${sql.placeholder('deletionRequested')}`,
  },
};

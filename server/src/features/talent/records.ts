import { type Profile, profileSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { talent } from './tables';

export const profileJson = jsonOf(talent, profileSchema, {
  authUserId: sql`${talent.id}`,
});

/** Neither deactivated nor erased. */
export const hasAccess = sql<boolean>`(${talent.status} in ('invited', 'active'))`;

export const talentList: ListSpec<Profile> = {
  table: talent,
  json: profileJson,
  filters: {
    ...matching(talent, 'status'),
    deletionRequested: sql`(${talent.deletionRequestedAt} is not null) = ${sql.placeholder('deletionRequested')}`,
  },
};

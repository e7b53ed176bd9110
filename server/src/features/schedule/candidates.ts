import {
  type agencyEndpoints,
  type CrewStanding,
  LIMITS,
  type QueryOf,
  type ReplyOf,
  type Shift,
  type ShiftCandidate,
} from '@callmark/contract';
import { and, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { jsonObject } from '../../platform/db/json';
import { inScope, scopedRow } from '../../platform/db/scope';
import { matchesWords, wordsOf } from '../../platform/db/search';
import { documents } from '../documents/tables';
import { qualificationChecks } from '../qualifications/tables';
import { FULL_NAME, hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { standingOn } from './standing';
import { loadSuitability } from './suitability';

type Endpoint = typeof agencyEndpoints.getCandidates;

const ORDER = sql`${talent.searchText}, ${talent.id}`;

const STILL_WANTED: (CrewStanding | null)[] = [
  null,
  'applied',
  'applied_on_old_terms',
  'waiting_list',
  'unanswered',
  'offered',
];

/** In the role, and with some proof of each qualification. Whether the proof holds is for the booking decision. */
function mightSuit(shift: Shift): SQL | undefined {
  const proofIn = (
    table: typeof documents | typeof qualificationChecks,
    id: string,
  ): SQL => sql`exists (select from ${table}
    where ${table.talentId} = ${talent.id} and ${table.qualificationId} = ${id})`;
  return and(
    sql`(${talent.roles} = '{}' or exists (select from unnest(${talent.roles}) own where lower(own) = lower(${shift.role})))`,
    ...shift.qualificationIds.map(
      id =>
        sql`(${proofIn(qualificationChecks, id)} or ${proofIn(documents, id)})`,
    ),
  );
}

function isFree({ standing, suitability }: ShiftCandidate): boolean {
  return !suitability.cause && STILL_WANTED.includes(standing);
}

/** Weighs the next `limit` people by name, so a call costs the same in an agency of any size. */
export async function readCandidates(
  db: Database,
  caller: AgencyCaller,
  shift: Shift,
  { search, free, cursor, limit }: QueryOf<Endpoint>,
): Promise<ReplyOf<Endpoint>> {
  if (free && (shift.status === 'cancelled' || shift.filled === shift.spots)) {
    return { items: [], next: null };
  }
  const rows = await db
    .select({
      person: jsonObject({
        id: talent.id,
        name: FULL_NAME,
        phone: talent.phone,
        roles: talent.roles,
        isInvited: sql<boolean>`${talent.status} = 'invited'`,
        standing: standingOn(shift.id),
      }),
    })
    .from(talent)
    .where(
      and(
        inScope(talent, caller),
        hasAccess,
        matchesWords(talent.searchText, wordsOf(search ?? '')),
        free ? mightSuit(shift) : undefined,
        cursor
          ? sql`(${ORDER}) > ((select ${talent.searchText} from ${talent}
              where ${scopedRow(talent, caller, cursor)}), ${cursor})`
          : undefined,
      ),
    )
    .orderBy(ORDER)
    .limit(limit + 1);

  const people = rows.slice(0, limit).map(({ person }) => person);
  const ids = people.map(({ id }) => id);
  const weigh = await loadSuitability(db, caller.agency, ids, [shift]);
  const items = people.map(person => ({
    ...person,
    suitability: weigh(person.id, shift),
  }));
  return {
    items: free ? items.filter(isFree) : items,
    next: rows.length > limit ? (ids.at(-1) ?? null) : null,
  };
}

export async function readFreePeople(
  db: Database,
  caller: AgencyCaller,
  shift: Shift,
): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const query = { free: true, limit: LIMITS.pageSize, cursor };
    const { items, next } = await readCandidates(db, caller, shift, query);
    ids.push(...items.map(({ id }) => id));
    cursor = next ?? undefined;
  } while (cursor && ids.length < LIMITS.bulkItems);
  return ids.slice(0, LIMITS.bulkItems);
}

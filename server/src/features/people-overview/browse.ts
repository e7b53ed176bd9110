import {
  type agencyEndpoints,
  dayOf,
  type PersonRow,
  type QueryOf,
  type SortedPage,
  standingsOn,
} from '@callmark/contract';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { type AgencyCaller, rightsOf } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { isAmongFirstMatches } from '../../platform/db/first-matches';
import { jsonObject, jsonValue } from '../../platform/db/json';
import { inScope } from '../../platform/db/scope';
import { matchesWords, wordsOf } from '../../platform/db/search';
import { keysOf, sortedBy, type SortKey } from '../../platform/lists/sorted';
import { Refusal } from '../../platform/refusal';
import { CREDENTIALS } from '../qualifications/credentials';
import { qualifications } from '../qualifications/tables';
import { shifts } from '../shifts/tables';
import { profileJson } from '../talent/records';
import { talent } from '../talent/tables';
import { FROM_THEIR_BOOKED_SHIFTS } from './person-shifts';
import { qualificationFilter } from './qualification-filter';

type Query = QueryOf<typeof agencyEndpoints.browsePeople>;

const BY_ID: SortKey = { by: talent.id, type: 'uuid' };
const BY_AGE: SortKey = { by: talent.createdAt, type: 'timestamptz' };

const ORDERS = {
  name: [{ by: talent.searchText, type: 'text' }, BY_ID],
  status: [{ by: talent.status, type: 'text' }, BY_AGE, BY_ID],
  added: [BY_AGE, BY_ID],
} satisfies Record<string, SortKey[]>;

const NEXT_CALL_TIME = sql<
  string | null
>`(select ${jsonValue(shifts.callTime)} ${FROM_THEIR_BOOKED_SHIFTS}
  order by ${shifts.callTime} limit 1)`;

const rowJson = jsonObject({
  profile: profileJson,
  createdAt: talent.createdAt,
  nextCallTime: NEXT_CALL_TIME,
  ...CREDENTIALS,
});

function profileFilter(query: Query): SQL | undefined {
  const { search = '', status, role, deletionRequested } = query;
  return and(
    status ? eq(talent.status, status) : ne(talent.status, 'erased'),
    matchesWords(talent.searchText, wordsOf(search)),
    role
      ? sql`lowercased(${talent.roles}) @> array[lower(${role})]`
      : undefined,
    deletionRequested === undefined
      ? undefined
      : sql`(${talent.deletionRequestedAt} is not null) = ${deletionRequested}`,
  );
}

export async function browsePeople(
  db: Database,
  caller: AgencyCaller,
  query: Query,
): Promise<SortedPage<PersonRow>> {
  const today = dayOf(Date.now(), caller.agency.timezone);
  const seesDocuments = rightsOf(caller).allows('documents');
  const qualified = qualificationFilter(caller, query, today);
  if (qualified && !seesDocuments) {
    throw new Refusal('forbidden');
  }

  const { place, after, order, limit, pageOf } = sortedBy(
    keysOf(ORDERS, query.sort),
    query,
  );
  const isOnPage = isAmongFirstMatches(talent, {
    among: and(inScope(talent, caller), after),
    order,
    filter: and(profileFilter(query), qualified?.personByPerson),
    otherwise: { filter: and(profileFilter(query), qualified?.fromProofs) },
    limit,
  });
  const { items, next } = pageOf(
    await db
      .select({ record: rowJson, place })
      .from(talent)
      .where(isOnPage)
      .orderBy(...order),
  );
  const known = seesDocuments
    ? await db
        .select()
        .from(qualifications)
        .where(inScope(qualifications, caller))
        .orderBy(qualifications.name)
    : [];
  return {
    items: items.map(
      ({ profile, createdAt, nextCallTime, ...credentials }) => ({
        ...profile,
        createdAt,
        nextCallTime,
        qualifications: standingsOn(known, credentials, today),
      }),
    ),
    next,
  };
}

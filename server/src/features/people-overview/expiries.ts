import {
  type agencyEndpoints,
  dayOf,
  type Expiry,
  lastDayOf,
  personOutlineSchema,
  type QueryOf,
  type SortedPage,
} from '@callmark/contract';
import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { jsonArray, jsonObject, jsonOf } from '../../platform/db/json';
import { inScope } from '../../platform/db/scope';
import { sortedBy } from '../../platform/lists/sorted';
import { documents } from '../documents/tables';
import { qualifications } from '../qualifications/tables';
import { shifts } from '../shifts/tables';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { FROM_THEIR_BOOKED_SHIFTS } from './person-shifts';
import { lastsLongest, PROOF_TABLES, type ProofTable } from './proofs';

type Query = QueryOf<typeof agencyEndpoints.browseExpiries>;

const PROOF = {
  id: sql<string>`proof.id`,
  expiresOn: sql<string>`proof.expires_on`,
};

type Stored = Omit<Expiry, 'bookingsAtRisk'> & { neededUntil: string[] };

const expiryJson: SQL<Stored> = jsonObject({
  ...PROOF,
  person: jsonOf(talent, personOutlineSchema),
  qualificationName: qualifications.name,
  renewalSent: sql<boolean>`(select count(*) > 0 from ${documents} where ${and(
    eq(documents.talentId, talent.id),
    eq(documents.qualificationId, qualifications.id),
    eq(documents.status, 'pending'),
  )})`,
  neededUntil: jsonArray(
    shifts.endTime,
    sql`${FROM_THEIR_BOOKED_SHIFTS}
      and (${qualifications.requiredOfEveryone} or ${qualifications.id} = any(${shifts.qualificationIds}))`,
  ),
});

function pagingOf(
  { id, expiresOn }: ProofTable | typeof PROOF,
  query: Query,
): ReturnType<typeof sortedBy> {
  const descending = query.expired;
  return sortedBy(
    [
      { by: expiresOn, type: 'date', descending },
      { by: id, type: 'uuid', descending },
    ],
    query,
  );
}

export async function browseExpiries(
  db: Database,
  caller: AgencyCaller,
  query: Query,
): Promise<SortedPage<Expiry>> {
  const { qualificationId, expired } = query;
  const { timezone } = caller.agency;
  const today = dayOf(Date.now(), timezone);

  const pageOfEach = PROOF_TABLES.map(([proof, counts]) => {
    const { after, order, limit } = pagingOf(proof, query);
    const isWanted = and(
      inScope(proof, caller),
      counts,
      qualificationId ? eq(proof.qualificationId, qualificationId) : undefined,
      (expired ? lt : gte)(proof.expiresOn, today),
      after,
      lastsLongest(proof),
      sql`(select ${hasAccess} from ${talent} where ${talent.id} = ${proof.talentId})`,
    );
    return sql`(select id, talent_id, qualification_id, expires_on from ${proof}
      where ${isWanted} order by ${sql.join(order, sql`, `)} limit ${limit})`;
  });

  const { place, order, limit, pageOf } = pagingOf(PROOF, query);
  const inOrder = sql`order by ${sql.join(order, sql`, `)}`;
  const { rows } = await db.execute<{ record: Stored; place: string[] }>(sql`
    select ${expiryJson} as record, ${place} as place
    from (select * from (${sql.join(pageOfEach, sql` union all `)}) proof ${inOrder} limit ${limit}) proof
      join ${talent} on ${talent.id} = proof.talent_id
      join ${qualifications} on ${qualifications.id} = proof.qualification_id
    ${inOrder}`);
  const { items, next } = pageOf(rows);
  return {
    items: items.map(({ neededUntil, ...expiry }) => ({
      ...expiry,
      bookingsAtRisk: neededUntil.filter(
        endTime => lastDayOf({ endTime }, timezone) > expiry.expiresOn,
      ).length,
    })),
    next,
  };
}

import { addDays, type Day, EXPIRING_WITHIN_DAYS } from '@callmark/contract';
import {
  and,
  between,
  eq,
  gte,
  isNull,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { inScope } from '../../platform/db/scope';
import { talent } from '../talent/tables';
import { lastsLongest, PROOF_TABLES, type ProofTable } from './proofs';

/** One condition on talent, written for each way of finding who meets it. */
interface Filter {
  personByPerson: SQL | undefined;
  fromProofs: SQL | undefined;
}

function hasProof(
  caller: AgencyCaller,
  isWanted: (proof: ProofTable) => SQL | undefined,
): Filter {
  // `offset 0` keeps PostgreSQL from reading everybody's proofs to answer for one person.
  const theirs = PROOF_TABLES.map(
    ([
      proof,
      counts,
    ]) => sql`exists (select from (select * from ${proof} where ${proof.talentId} = ${talent.id} offset 0) ${proof}
      where ${and(counts, isWanted(proof))})`,
  );
  const holders = PROOF_TABLES.map(
    ([proof, counts]) =>
      sql`select ${proof.talentId} from ${proof} where ${and(inScope(proof, caller), counts, isWanted(proof))}`,
  );
  return {
    personByPerson: or(...theirs),
    fromProofs: sql`${talent.id} = any(array(${sql.join(holders, sql` union all `)}))`,
  };
}

export function qualificationFilter(
  caller: AgencyCaller,
  {
    qualificationId,
    expiring,
  }: { qualificationId?: string; expiring?: boolean },
  today: Day,
): Filter | undefined {
  if (!qualificationId && expiring === undefined) {
    return undefined;
  }
  const isNamed = (proof: ProofTable): SQL | undefined =>
    qualificationId ? eq(proof.qualificationId, qualificationId) : undefined;
  const runsOut = hasProof(caller, proof =>
    and(
      isNamed(proof),
      between(proof.expiresOn, today, addDays(today, EXPIRING_WITHIN_DAYS)),
      lastsLongest(proof),
    ),
  );
  if (expiring) {
    // Few qualifications expire in any month, so checking people one by one would rarely fill a page.
    return { ...runsOut, personByPerson: sql`false` };
  }

  const holds = qualificationId
    ? hasProof(caller, proof =>
        and(
          isNamed(proof),
          or(isNull(proof.expiresOn), gte(proof.expiresOn, today)),
        ),
      )
    : undefined;
  const lasts =
    expiring === false ? not(sql`${runsOut.personByPerson}`) : undefined;
  return {
    personByPerson: and(holds?.personByPerson, lasts),
    fromProofs: and(holds?.fromProofs, lasts),
  };
}

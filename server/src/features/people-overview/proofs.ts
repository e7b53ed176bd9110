import { type SQL, sql } from 'drizzle-orm';
import { documents, provesQualification } from '../documents/tables';
import { qualificationChecks } from '../qualifications/tables';

const COLUMNS = sql`id, agency_id, talent_id, qualification_id, expires_on`;

/** Approved documents and the agency's own checks, as one table. */
const PROOFS = sql`(select ${COLUMNS} from ${documents} where ${provesQualification(documents)}
  union all select ${COLUMNS} from ${qualificationChecks})`;

export type ProofTable = typeof documents | typeof qualificationChecks;

/** Each table of proofs, with what makes one of its rows count. */
export const PROOF_TABLES: [ProofTable, SQL][] = [
  [documents, provesQualification(documents)],
  [qualificationChecks, sql`true`],
];

/** The person has nothing that proves the qualification for longer. */
export function lastsLongest(proof: ProofTable): SQL {
  return sql`not exists (select from ${PROOFS} other
    where other.talent_id = ${proof.talentId} and other.qualification_id = ${proof.qualificationId}
      and (other.expires_on is null or (other.expires_on, other.id) > (${proof.expiresOn}, ${proof.id}))
    offset 0)`;
}

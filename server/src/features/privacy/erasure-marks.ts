import { hash } from 'node:crypto';
import type { Profile } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { asciiSpelling } from '../accounts/accounts';
import { erasureMarks } from './tables';

/** What is hashed of each, however a sheet spells it. Stored marks depend on these, so they must never change. */
const SPELLINGS = {
  email: asciiSpelling,
  payrollRef: (text: string) => text.replace(/^0+/, ''),
  name: (text: string) => text.normalize('NFKD').replace(/[^\p{L}\d]/gu, ''),
};

type Identifier = keyof typeof SPELLINGS;

/** Whether somebody whom the agency erased had this email, payroll reference or whole name. */
export type WasErased = (kind: Identifier, text?: string | null) => boolean;

function markOf(agencyId: string, kind: Identifier, text: string): string {
  const spelling = SPELLINGS[kind](text.toLowerCase());
  return hash('sha256', `${agencyId} ${kind} ${spelling}`, 'base64url');
}

/** Lets an import tell that an old sheet's row is about this person, without keeping who they were. */
export async function markErased(
  tx: Database,
  agencyId: string,
  { email, payrollRef, firstName, lastName }: Profile,
): Promise<void> {
  const marks = [
    markOf(agencyId, 'email', email),
    markOf(agencyId, 'name', firstName + lastName),
    ...(payrollRef ? [markOf(agencyId, 'payrollRef', payrollRef)] : []),
  ];
  await tx
    .insert(erasureMarks)
    .values(marks.map(mark => ({ agencyId, hash: mark })))
    .onConflictDoNothing();
}

export async function loadErased(
  db: Database,
  agencyId: string,
): Promise<WasErased> {
  const rows = await db
    .select({ mark: erasureMarks.hash })
    .from(erasureMarks)
    .where(eq(erasureMarks.agencyId, agencyId));
  const marks = new Set(rows.map(({ mark }) => mark));
  return (kind, text) =>
    marks.size > 0 && text ? marks.has(markOf(agencyId, kind, text)) : false;
}

import { type NewTalent, newTalentSchema } from '@callmark/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import type { Delivery } from '../accounts/invitations';
import { addPeople } from '../membership/invitations';
import { hasAccess, profileJson } from '../talent/records';
import { talent } from '../talent/tables';
import { birthday, line, oneOf } from './cells';
import * as digits from './digits';
import { type ImportJob, type ImportReport, importRows } from './import-rows';
import type { RowFormat } from './rows';

export type Invitation = Record<
  'firstName' | 'lastName' | 'email' | 'phone' | 'inviteCode',
  string
>;

export const TALENT_FORMAT: RowFormat<NewTalent> = {
  schema: newTalentSchema,
  identity: ['email'],
  readers: {
    firstName: line,
    lastName: line,
    email: line,
    phone: digits.phone,
    dateOfBirth: birthday,
    addressLine: line,
    postcode: digits.postcode,
    bankLast4: digits.lastFour,
    language: oneOf({
      en: /^(en([-_]\w+)?|english|ingl[eé]s)$/i,
      es: /^(es([-_]\w+)?|spanish|espa[nñ]ol|castellano)$/i,
    }),
  },
};

/** `invitations` holds the codes that the agency must hand on: none when they are mailed. */
export async function importTalent(
  tx: Database,
  job: ImportJob,
  delivery: Delivery,
): Promise<ImportReport & { invitations: Invitation[] }> {
  const invitations: Invitation[] = [];
  const report = await importRows(tx, job, TALENT_FORMAT, {
    // Deactivated people count, or an old sheet would let them back in.
    async findStored(people) {
      const emails = people.map(({ email }) => email);
      const rows = await tx
        .select({ record: profileJson })
        .from(talent)
        .where(
          and(
            eq(talent.agencyId, job.agency.id),
            sql`${talent.email} = any(${sql.param(emails)})`,
          ),
        )
        .orderBy(hasAccess);
      const byEmail = new Map(rows.map(({ record }) => [record.email, record]));
      return emails.map(email => byEmail.get(email));
    },

    async add(people) {
      const added = await addPeople(tx, job.agency.id, people, delivery);
      for (const { firstName, lastName, email, phone, inviteCode } of added) {
        if (inviteCode) {
          invitations.push({ firstName, lastName, email, phone, inviteCode });
        }
      }
      return added;
    },
  });
  return { ...report, invitations };
}

import type { Profile } from '@callmark/contract';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { isAnyId } from '../../platform/db/any-id';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { asciiSpelling } from '../accounts/accounts';
import { loadErased, type WasErased } from '../privacy/erasure-marks';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { folded } from './cells/text';

const FIELDS = [
  'id',
  'status',
  'firstName',
  'lastName',
  'email',
  'phone',
  'dateOfBirth',
  'addressLine',
  'postcode',
  'bankLast4',
  'language',
  'payrollRef',
  'roles',
  'weeklyHoursLimit',
] as const;

export type Person = Pick<Profile, (typeof FIELDS)[number]>;

/** An agency's people, by each thing that a sheet may know them by. */
export interface Directory {
  byId: Map<string, Person>;
  /** By `asciiSpelling`: whoever has the email, or else had it last. */
  byEmail: Map<string, Person>;
  /** In lower case. */
  byPayrollRef: Map<string, Person>;
  /** By the payroll reference as a spreadsheet would leave it. */
  byNumber: Map<string, Person[]>;
  /** By the `folded` name. */
  byName: Map<string, Person[]>;
  wasErased: WasErased;
}

export function nameOf(person: {
  firstName?: string;
  lastName?: string;
}): string {
  return `${person.firstName ?? ''} ${person.lastName ?? ''}`.trim();
}

/** A spreadsheet turns `0041` into `41`. */
export function withoutZeros(reference: string): string {
  return reference.replace(/^0+(?=\d+$)/, '');
}

function addTo(
  index: Map<string, Person[]>,
  key: string,
  person: Person,
): void {
  const others = index.get(key) ?? [];
  others.push(person);
  index.set(key, others);
}

export async function loadDirectory(
  tx: Database,
  agencyId: string,
): Promise<Directory> {
  const all = getTableColumns(talent);
  const columns = Object.fromEntries(
    FIELDS.map(field => [field, all[field]]),
  ) as Pick<typeof all, keyof Person>;
  const directory: Omit<Directory, 'wasErased'> = {
    byId: new Map(),
    byEmail: new Map(),
    byPayrollRef: new Map(),
    byNumber: new Map(),
    byName: new Map(),
  };
  const holdersLast = [hasAccess, talent.createdAt];
  const everyone = await tx
    .select({ id: talent.id })
    .from(talent)
    .where(and(eq(talent.agencyId, agencyId), ne(talent.status, 'erased')))
    .orderBy(...holdersLast);

  for (const ids of batchesOf(everyone.map(({ id }) => id))) {
    const people = await tx
      .select(columns)
      .from(talent)
      .where(isAnyId(talent.id, ids))
      .orderBy(...holdersLast);
    for (const person of people) {
      directory.byId.set(person.id, person);
      directory.byEmail.set(asciiSpelling(person.email), person);
      addTo(directory.byName, folded(nameOf(person)), person);
      if (person.payrollRef) {
        directory.byPayrollRef.set(person.payrollRef.toLowerCase(), person);
        addTo(directory.byNumber, withoutZeros(person.payrollRef), person);
      }
    }
  }
  // Last, so that someone who is erased meanwhile is in one list or the other.
  return { ...directory, wasErased: await loadErased(tx, agencyId) };
}

/** The one person whose payroll reference this is, once it has lost its zeros. */
export function onlyWithNumber(
  { byNumber }: Directory,
  reference: string,
): Person | undefined {
  const [person, another] = byNumber.get(reference) ?? [];
  return another ? undefined : person;
}

import { mapInSlices } from '../../../platform/slices';
import { asciiSpelling } from '../../accounts/accounts';
import { folded } from '../cells/text';
import {
  type Directory,
  nameOf,
  onlyWithNumber,
  type Person,
} from '../directory';
import type { SheetRow } from '../files/table';
import type { Run } from '../job';
import { faultAt, reportMissing, type Row } from '../rows';
import { type Details, detailsOf } from './details';
import type { TalentValues } from './readers';

export interface Match extends Row<TalentValues> {
  details: Details;
  /** Deactivated people count, or an old sheet would add them again. */
  stored?: Person;
}

export const NAME = ['fullName', 'firstName'];

/** Relatives share a last name, and a wedding changes it along with the email. */
function sharesAFirstName(details: Details, person: Person): boolean {
  const own = folded(person.firstName).split(' ');
  const given = folded(details.firstName ?? '');
  return !given || given.split(' ').some(word => own.includes(word));
}

/** `rival` has the row's payroll reference, though the row is about somebody else. */
function find(
  directory: Directory,
  details: Details,
): { stored?: Person; rival?: Person } {
  const { email, payrollRef } = details;
  const byEmail = directory.byEmail.get(asciiSpelling(email ?? ''));
  const byRef =
    directory.byPayrollRef.get(payrollRef?.toLowerCase() ?? '') ??
    (email ? undefined : onlyWithNumber(directory, payrollRef ?? ''));
  if (!byRef) {
    return { stored: byEmail };
  }
  // A mistyped reference must not hand one person's account and pay to another.
  const isAnother =
    email &&
    asciiSpelling(email) !== asciiSpelling(byRef.email) &&
    (byEmail || !sharesAFirstName(details, byRef));
  return isAnother ? { rival: byRef } : { stored: byRef };
}

/** An email or a payroll reference may have been given out again. The name then tells the erased person's row from their successor's. */
function isOfErased(
  { byEmail, wasErased }: Directory,
  details: Details,
  stored?: Person,
): boolean {
  const { email = '', payrollRef } = details;
  const name = nameOf(details);
  if (wasErased('email', email)) {
    const holder = byEmail.get(asciiSpelling(email));
    return (
      !holder || (wasErased('name', name) && !sharesAFirstName(details, holder))
    );
  }
  if (!wasErased('payrollRef', payrollRef)) {
    return false;
  }
  return stored
    ? wasErased('name', name) &&
        !wasErased('name', nameOf(stored)) &&
        !byEmail.has(asciiSpelling(email))
    : !name || wasErased('name', name);
}

/** Finds whom each row is about, by payroll reference and then by email. Rows with a fault are left out. */
export function matchPeople(
  run: Run,
  directory: Directory,
  rows: readonly Row<TalentValues>[],
): Promise<Match[]> {
  const { findings } = run;
  const firstRows = new Map<string, SheetRow>();

  function earlierRow(
    source: SheetRow,
    kind: string,
    key?: string | null,
  ): number | undefined {
    const first = key ? firstRows.get(`${kind} ${key}`) : undefined;
    if (key && !first) {
      firstRows.set(`${kind} ${key}`, source);
    }
    return first?.row;
  }

  function reportTwins({ source, details, stored }: Match): void {
    const twin =
      earlierRow(source, 'email', asciiSpelling(details.email ?? '')) ??
      earlierRow(source, 'id', stored?.id);
    const row =
      twin ?? earlierRow(source, 'ref', details.payrollRef?.toLowerCase());
    if (row) {
      faultAt(run, source, twin ? ['email', 'payrollRef'] : ['payrollRef'], {
        code: twin ? 'same_person' : 'same_payroll_ref',
        values: { row },
      });
    }
  }

  return mapInSlices(rows, row => {
    const { source, values, unread } = row;
    const faults = findings.faults.length;
    const details = detailsOf(run, row);
    const { stored, rival } = find(directory, details);
    const match = { source, values, details, stored };
    if (values.status && stored?.status !== 'deactivated') {
      const code = stored ? 'status_not_applied' : 'left_out_by_status';
      findings.leaveOut({ code, values: { status: values.status } }, source);
      return undefined;
    }
    if (isOfErased(directory, details, stored)) {
      findings.leaveOut({ code: 'erased_left_out' }, source);
      return undefined;
    }

    if (rival) {
      faultAt(run, source, ['payrollRef'], {
        code: 'payroll_ref_of_other',
        values: { name: nameOf(rival), email: rival.email },
      });
    } else if (!stored) {
      if (!details.firstName) {
        reportMissing(run, NAME, row);
      }
      if (!details.email) {
        reportMissing(run, ['email'], row);
      }
    }
    reportTwins(match);
    return unread || findings.faults.length > faults ? undefined : match;
  });
}

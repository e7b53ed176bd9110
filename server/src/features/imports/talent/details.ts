import { newTalentSchema } from '@callmark/contract';
import { phone } from '../cells/digits';
import { checked, folded, line, listOf } from '../cells/text';
import { changesTo } from '../changes';
import { nameOf, type Person, withoutZeros } from '../directory';
import type { Run } from '../job';
import { attempt, type Row } from '../rows';
import type { TalentValues } from './readers';

export type Details = Partial<Omit<Person, 'id' | 'status'>>;

function joined(
  parts: (string | undefined)[],
  between: string,
): string | undefined {
  const text = parts.filter(Boolean).join(between);
  return text ? checked(newTalentSchema.shape.lastName, text) : undefined;
}

/** A profile's fields from a row's cells, some of which give one field between them. */
export function detailsOf(
  run: Run,
  { source, values }: Row<TalentValues>,
): Details {
  const { fullName, otherPhone, town, state } = values;
  const lastNames = [
    values.lastName ?? fullName?.lastName,
    values.secondLastName,
  ];
  const address = [
    values.addressLine,
    values.addressLine2,
    ...new Set([town, state]),
  ];
  return {
    firstName: values.firstName ?? fullName?.firstName,
    lastName: attempt(run, source, ['lastName'], () => joined(lastNames, ' ')),
    email: values.email,
    phone:
      values.phone ??
      (otherPhone &&
        attempt(run, source, ['otherPhone'], () =>
          phone(otherPhone, run.caller.agency.country),
        )),
    dateOfBirth: values.dateOfBirth,
    addressLine: attempt(run, source, ['addressLine'], () =>
      joined(address, ', '),
    ),
    postcode: values.postcode,
    payrollRef: values.payrollRef,
    roles: values.roles,
    weeklyHoursLimit: values.weeklyHoursLimit,
    bankLast4: values.bankLast4,
    language: values.language,
  };
}

function rolesKey(roles: string[]): string {
  return roles.flatMap(listOf).map(folded).sort().join();
}

/** What differs from the profile, leaving out what only a spreadsheet's way of holding it has changed. */
export function changesOf(
  stored: Person,
  details: Details,
  values: TalentValues,
): Details {
  const { payrollRef, roles } = details;
  const isSameName =
    values.fullName && nameOf(details) === line(nameOf(stored));
  // A town alone is no replacement for a whole address.
  const isPartAddress = stored.addressLine && !values.addressLine;
  return changesTo(stored, {
    ...details,
    ...(isSameName && { firstName: undefined, lastName: undefined }),
    ...(isPartAddress && { addressLine: undefined }),
    ...(payrollRef === withoutZeros(stored.payrollRef ?? '') && {
      payrollRef: undefined,
    }),
    ...(roles &&
      rolesKey(roles) === rolesKey(stored.roles) && { roles: undefined }),
  });
}

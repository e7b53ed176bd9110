import type { Language, Profile } from '@callmark/contract';

export type PersonValues = Pick<
  Profile,
  | 'firstName'
  | 'lastName'
  | 'email'
  | 'phone'
  | 'roles'
  | 'bankLast4'
  | 'dateOfBirth'
  | 'addressLine'
  | 'postcode'
> & {
  payrollRef: string;
  weeklyHoursLimit: string;
  /** Null while nobody has chosen one, and the app follows the phone's. */
  language: Language | null;
};

type PersonBody = Partial<Pick<Profile, keyof PersonValues>> &
  Pick<Profile, 'firstName' | 'email'>;

export function valuesOf(person: Partial<Profile> = {}): PersonValues {
  return {
    firstName: person.firstName ?? '',
    lastName: person.lastName ?? '',
    email: person.email ?? '',
    phone: person.phone ?? '',
    language: (person.languageChosen && person.language) || null,
    roles: person.roles ?? [],
    payrollRef: person.payrollRef ?? '',
    weeklyHoursLimit: person.weeklyHoursLimit?.replace(/\.00$/, '') ?? '',
    bankLast4: person.bankLast4 ?? '',
    dateOfBirth: person.dateOfBirth ?? null,
    addressLine: person.addressLine ?? '',
    postcode: person.postcode ?? '',
  };
}

export function editOf(values: PersonValues): PersonBody {
  return {
    ...values,
    language: values.language ?? undefined,
    weeklyHoursLimit: values.weeklyHoursLimit.trim() || null,
  };
}

/** Blank fields are left out, so that a leaver who is added again keeps the details that they had. */
export function additionOf(values: PersonValues): PersonBody {
  const { firstName, email, ...others } = editOf(values);
  const given = Object.entries(others).filter(([, value]) => value?.length);
  return { ...Object.fromEntries(given), firstName, email };
}

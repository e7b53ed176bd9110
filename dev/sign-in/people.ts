/** Someone whom the local provider will vouch for. */
export interface ProviderPerson {
  subject: string;
  firstName: string;
  lastName: string;
  email: string;
  emailVerified: boolean;
  /** Shown on the provider's page. */
  hint: string;
}

/** The sample agency has invited this email. */
export const LINKED_PERSON: ProviderPerson = {
  subject: 'staff-1041',
  firstName: 'Priya',
  lastName: 'Raman',
  email: 'priya@northlight.test',
  emailVerified: true,
  hint: 'Invited',
};

export const UNLINKED_PERSON: ProviderPerson = {
  subject: 'staff-2207',
  firstName: 'Owen',
  lastName: 'Hale',
  email: 'owen@northlight.test',
  emailVerified: true,
  hint: 'Not invited',
};

/** What an agency gives to invite this person. */
export function detailsOf({
  firstName,
  lastName,
  email,
}: ProviderPerson): Pick<ProviderPerson, 'firstName' | 'lastName' | 'email'> {
  return { firstName, lastName, email };
}

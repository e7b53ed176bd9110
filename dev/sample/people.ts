import type { NewAgency, NewTalent, StaffRole } from '@callmark/contract';

/** What the panel needs in order to act as the sample agency. */
export interface Sample {
  agencyId: string;
  apiKey: string;
  leadId: string;
}

const IN_LONDON = { timezone: 'Europe/London', currency: 'GBP' };

export const AGENCY: NewAgency = {
  name: 'Northlight Events',
  slug: 'northlight',
  ...IN_LONDON,
};
export const OFFICE = { phone: '020 7946 0100', email: 'crew@northlight.test' };
export const SECOND_AGENCY: NewAgency = {
  name: 'Harbour Hospitality',
  slug: 'harbour',
  ...IN_LONDON,
};

export const PASSWORD = 'call-time-1800';

function person(firstName: string, lastName: string): NewTalent {
  return { firstName, lastName, email: `${firstName.toLowerCase()}@crew.test` };
}

export const LEAD: NewTalent = {
  ...person('Maya', 'Okafor'),
  phone: '07700 900418',
  dateOfBirth: '1999-04-17',
  addressLine: '27 Albion Grove, London',
  postcode: 'N16 8RE',
  bankLast4: '4821',
  roles: ['Bartender', 'Waiting staff', 'Host', 'Steward', 'Event crew'],
};

export const COLLEAGUES = {
  newcomer: person('Theo', 'Lindqvist'),
  twoAgencies: person('Dani', 'Costa'),
  unlinked: person('Noor', 'Haddad'),
};

export const LOGINS = [
  { ...LEAD, about: 'Months of work, which fill every screen' },
  { ...COLLEAGUES.newcomer, about: 'Just joined, with no work yet' },
  { ...COLLEAGUES.twoAgencies, about: 'Works for two agencies' },
  { ...COLLEAGUES.unlinked, about: 'Has left, so her account is closed' },
];

export const STAFF: Record<
  StaffRole,
  { name: string; email: string; about: string }
> = {
  owner: {
    name: 'Imogen Reid',
    email: 'owner@northlight.test',
    about: 'Owner: everything',
  },
  booker: {
    name: 'Hannah Price',
    email: 'booker@northlight.test',
    about: 'Booker: people, shifts and timesheets',
  },
  payroll: {
    name: 'Sanjay Mehta',
    email: 'payroll@northlight.test',
    about: 'Payroll: timesheets, expenses and payments',
  },
  supervisor: {
    name: 'Callum Brodie',
    email: 'supervisor@northlight.test',
    about: 'Supervisor: only today’s event',
  },
};

/** It begins the payroll reference of each of the crew, who fill the console and are not test logins. */
export const CREW_PREFIX = 'NL1';

/** What an agency's caller must be allowed in order to make a call. */
export const AGENCY_PERMISSIONS = [
  'agency.read',
  'agency.manage',
  'people.read',
  'people.write',
  'documents',
  'shifts.read',
  'shifts.write',
  'forms',
  // Events, their shifts, who is booked on them and their check-ins.
  'roster.read',
  'messages',
  // Each file also needs the permission of a record that names it.
  'files.read',
  // Setting a person's times, and marking a no-show.
  'times',
  'timesheets',
  'hours-queries',
  'expenses',
  'payments',
  // Without it, answers leave out money, home addresses and birth dates, and no export is served.
  'confidential',
] as const;
export type AgencyPermission = (typeof AGENCY_PERMISSIONS)[number];

/** Talent have `own_records` and `background`, their background token only the second, and staff `own_account`. */
export type Permission =
  'none' | 'own_records' | 'background' | 'own_account' | AgencyPermission;

export const STAFF_ROLES = [
  'owner',
  'booker',
  'payroll',
  'supervisor',
] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

const EVERY_ROLE = [
  'agency.read',
  'roster.read',
  'files.read',
  'times',
] as const;
const OFFICE = [
  ...EVERY_ROLE,
  'confidential',
  'people.read',
  'shifts.read',
  'timesheets',
] as const;

/** An API key acts as an owner. A supervisor's permissions reach only their own events. */
export const ROLE_PERMISSIONS: Record<StaffRole, readonly AgencyPermission[]> =
  {
    owner: AGENCY_PERMISSIONS,
    booker: [
      ...OFFICE,
      'people.write',
      'documents',
      'shifts.write',
      'forms',
      'messages',
    ],
    payroll: [...OFFICE, 'hours-queries', 'expenses', 'payments'],
    supervisor: [...EVERY_ROLE, 'messages'],
  };

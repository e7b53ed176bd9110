/** What an agency's caller must be allowed in order to make a call. */
export type AgencyPermission =
  | 'agency.read'
  | 'agency.manage'
  | 'people.read'
  | 'people.write'
  | 'documents'
  | 'shifts.read'
  | 'shifts.write'
  | 'roster.read'
  | 'messages'
  | 'files.read'
  | 'timesheets'
  | 'expenses'
  | 'payments';

export type Permission = 'none' | 'own_records' | AgencyPermission;

/** Every limit that both sides enforce. */
export const LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  photoEdgePx: 1600,
  photoQuality: 0.7,
  nameLength: 200,
  textLength: 10_000,
  passwordMin: 10,
  passwordMax: 200,
  invitationDays: 14,
  resetCodeMinutes: 30,
  staffSessionDays: 14,
  eventsPerSupervisor: 2000,
  keyGraceHours: 720,
  expenseCents: 10_000_00,
  spanDays: 14,
  pageSize: 500,
  bulkItems: 5000,
  shiftsAtOnce: 1000,
  importBytes: 50 * 1024 * 1024,
  importRows: 100_000,
  importColumns: 200,
  rolesPerPerson: 50,
  qualificationsPerShift: 20,
  premiums: 50,
  formFields: 100,
  formOptions: 200,
  formsPerShift: 50,
  paymentLines: 2000,
  earliestYear: 1900,
  latestYear: 2200,
} as const;

export const FILE_TYPES = [
  'image/jpeg',
  'image/png',
  'application/pdf',
] as const;
export type FileType = (typeof FILE_TYPES)[number];

import * as z from 'zod';

export const STATUS_BY_CODE = {
  invalid: 400,
  unknown_media: 400,
  unauthenticated: 401,
  bad_credentials: 401,
  forbidden: 403,
  not_found: 404,
  shift_not_open: 409,
  already_applied: 409,
  overlaps_booking: 409,
  overlaps_time_off: 409,
  not_booked: 409,
  outside_window: 409,
  not_checked_in: 409,
  check_out_too_early: 409,
  already_submitted: 409,
  slot_overlap: 409,
  email_taken: 409,
  choose_agency: 409,
  resync: 409,
  wrong_state: 409,
  changed: 409,
  duplicate: 409,
  missing_qualification: 409,
  under_age: 409,
  over_weekly_limit: 409,
  too_many_hours: 409,
  overlaps_timesheet: 409,
  too_large: 413,
  wrong_type: 415,
  too_many: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof STATUS_BY_CODE;

/** Causes that share a code with others but have a sentence of their own. */
const CODE_BY_DETAIL = {
  bad_code: 'bad_credentials',
  no_mail: 'wrong_state',
  wrong_password: 'invalid',
  sso_not_set_up: 'not_found',
  sso_failed: 'bad_credentials',
  sso_no_email: 'bad_credentials',
  sso_email_unverified: 'bad_credentials',
  sso_other_account: 'bad_credentials',
  account_closed: 'unauthenticated',
  too_many_codes: 'too_many',
  totp_required: 'bad_credentials',
  bad_totp: 'bad_credentials',
  authenticator_required: 'forbidden',
  authenticator_unreadable: 'wrong_state',
  authenticator_exists: 'wrong_state',
  authenticator_not_started: 'wrong_state',
  wrong_origin: 'forbidden',
  query_for_office: 'wrong_state',
  last_owner: 'wrong_state',
  email_of_former_staff: 'email_taken',
  not_encrypted: 'invalid',
  talent_erased: 'wrong_state',
  payroll_ref_taken: 'duplicate',
  venue_name_taken: 'duplicate',
  unreadable_body: 'invalid',
  bad_cursor: 'invalid',
  body_too_large: 'too_large',
  sheet_too_large: 'too_large',
  image_too_large: 'too_large',
  shift_full: 'shift_not_open',
  shift_cancelled: 'shift_not_open',
  shift_ended: 'shift_not_open',
  shift_begun: 'wrong_state',
  shift_not_begun: 'wrong_state',
  rate_fixed: 'wrong_state',
  times_fixed: 'wrong_state',
  already_booked: 'wrong_state',
  spots_below_filled: 'wrong_state',
  application_decided: 'wrong_state',
  not_a_booking: 'wrong_state',
  already_joined: 'wrong_state',
  talent_inactive: 'wrong_state',
  too_early_to_confirm: 'wrong_state',
  already_checked_in: 'wrong_state',
  photo_lost: 'invalid',
  clock_ahead: 'outside_window',
  sync_busy: 'too_many',
  restore_unconfirmed: 'wrong_state',
  restored_again: 'changed',
  form_not_on_shift: 'wrong_state',
  expense_reviewed: 'wrong_state',
  already_on_payment: 'wrong_state',
  payment_paid: 'wrong_state',
  time_off_reviewed: 'wrong_state',
  days_already_off: 'overlaps_time_off',
  cannot_take_back: 'wrong_state',
  no_take_back: 'wrong_state',
  duplicate_expense: 'duplicate',
  expense_not_rejected: 'wrong_state',
  expense_already_copied: 'wrong_state',
  expense_edited: 'changed',
  document_reviewed: 'wrong_state',
  file_empty: 'wrong_type',
  document_not_replaceable: 'wrong_state',
  image_unreadable: 'wrong_type',
  not_a_photo: 'wrong_type',
  since_deleted: 'not_found',
  expense_not_approved: 'wrong_state',
  too_many_uploads: 'too_many',
  query_open: 'already_submitted',
  needs_times: 'wrong_state',
  needs_answer: 'wrong_state',
  work_already_paid: 'wrong_state',
  never_booked: 'not_booked',
} as const satisfies Record<string, RefusalCode>;

/** Why something is refused. Each has one code and one sentence a language. */
export type Cause = RefusalCode | keyof typeof CODE_BY_DETAIL;

function isCode(cause: Cause): cause is RefusalCode {
  return cause in STATUS_BY_CODE;
}

export function codeOf(cause: Cause): RefusalCode {
  return isCode(cause) ? cause : CODE_BY_DETAIL[cause];
}

export const refusalSchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_CODE) as RefusalCode[]),
  /** Finer than `code`: `shift_full`, say, where the code is `shift_not_open`. */
  cause: z.enum(
    Object.keys({ ...STATUS_BY_CODE, ...CODE_BY_DETAIL }) as Cause[],
  ),
  reason: z.string(),
  /** A sentence for each faulty field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The people whom a shift's new times would put on another booking or on time off. */
  talentIds: z.array(z.string()).optional(),
  /** With `choose_agency`: the accounts that the password opens. */
  agencies: z
    .array(z.object({ slug: z.string(), name: z.string() }))
    .optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

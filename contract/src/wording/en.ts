import type { Cause } from '../refusals';

const refusals: Record<Cause, string> = {
  invalid: 'Some details need correcting.',
  unknown_media: 'That file has not been uploaded. Add it again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  bad_credentials: 'That email and password do not match.',
  forbidden: 'You are not allowed to do that.',
  not_found: 'That could not be found.',
  shift_not_open: 'This shift is no longer open.',
  already_applied: 'You have already applied for this shift.',
  overlaps_booking: 'This shift overlaps a shift that is already booked.',
  overlaps_time_off: 'This shift overlaps approved time off.',
  not_booked: 'You are not booked on this shift.',
  outside_window: 'Check-in was not open for this shift at that time.',
  not_checked_in: 'You have not checked in to this shift.',
  check_out_too_early:
    'Check-out must be after check-in. Is the phone’s clock right?',
  photo_lost:
    'A check-in needs its photo, which was lost. Your agency has its time and place.',
  already_submitted: 'You have already submitted this form.',
  slot_overlap: 'This overlaps another time on the same day.',
  email_taken: 'Someone at this agency already has that email.',
  choose_agency: 'Choose which agency to sign in to.',
  clock_ahead:
    'Check-in has not opened yet: this phone’s clock is ahead. Set its date and time, and check in when you arrive.',
  sync_busy: 'Many phones are updating at once. Yours will follow shortly.',
  restore_unconfirmed:
    'Pay runs are stopped, because the records were restored from a backup. Record what you have paid since, and then confirm.',
  restored_again:
    'The records have been restored again. Check what you have paid since that backup, and then confirm.',
  resync: 'Everything must be fetched afresh.',
  wrong_state: 'That can no longer be done.',
  changed:
    'This has changed since you last saw it. Look again before you go on.',
  duplicate: 'This has already been saved.',
  missing_qualification:
    'A qualification that this shift needs is missing or will have expired.',
  under_age:
    'This shift has a minimum age, and the date of birth is missing or too recent.',
  over_weekly_limit: 'This shift would go over the weekly limit of hours.',
  too_many_hours:
    'With other bookings, this shift makes too many hours in one day.',
  overlaps_timesheet:
    'These times overlap hours that are paid on another shift.',
  too_large: 'That file is too large. The limit is 10 MB.',
  wrong_type: 'Only JPEG, PNG and PDF files are accepted.',
  too_many: 'Too many attempts. Wait a few minutes and try again.',
  internal: 'Something went wrong on our side. Try again.',
  unavailable: 'The server cannot do that just now. Try again shortly.',
  bad_code:
    'That code is wrong or has expired. After five wrong tries, ask for a new one.',
  no_mail:
    'Your agency does not send codes by email. Ask them for a new invitation code.',
  wrong_password: 'That is not your current password.',
  sso_not_set_up: 'No agency with that short name uses single sign-on.',
  sso_failed: 'Your agency could not confirm who you are. Try again.',
  sso_no_email:
    'Your agency’s sign-on gave no email address for you. Ask your agency to add one, or accept your invitation with its code.',
  sso_email_unverified:
    'Your agency’s sign-on has not verified your email address. Tell your agency, or accept your invitation with its code.',
  sso_other_account:
    'Your email is linked to another sign-on account. Use that one, or ask your agency to invite you again.',
  account_closed: 'Your agency has closed this account.',
  too_many_codes:
    'Five codes have been asked for already. Use one of those, or wait up to 15 minutes to ask again.',
  totp_required: 'Enter the code from your authenticator app.',
  bad_totp:
    'That code is wrong or has been used. Enter the next one from your authenticator app.',
  authenticator_required:
    'Your agency requires an authenticator app. Add one to go on.',
  authenticator_unreadable:
    'The server has lost the key to your authenticator. Ask whoever runs it to restore the key, or to invite you again.',
  authenticator_exists:
    'You already have an authenticator. Remove it to add another.',
  authenticator_not_started: 'Start adding the authenticator again.',
  wrong_origin:
    'This did not come from the console’s own address. Open the console there and try again.',
  query_for_office:
    'This person has queried these hours, so the office must decide them.',
  last_owner:
    'The agency needs an owner. Add another, and let them accept their invitation first.',
  email_of_former_staff:
    'A deactivated staff member has that email. Invite them again instead.',
  not_encrypted: 'This server answers only over https.',
  payroll_ref_taken:
    'Someone at this agency already has that payroll reference. They may be deactivated.',
  venue_name_taken: 'A venue with that name is already saved.',
  talent_erased: 'This person has been erased.',
  unreadable_body: 'The request could not be read.',
  bad_cursor: 'That cursor did not come from this list.',
  body_too_large: 'The request is too large.',
  sheet_too_large: 'The file is over 50 MB. Split it.',
  image_too_large: 'That picture has too many pixels.',
  shift_full: 'This shift is full.',
  shift_cancelled: 'This shift has been cancelled.',
  shift_ended: 'This shift has ended.',
  shift_begun: 'This shift has already begun.',
  shift_not_begun: 'This shift has not begun yet.',
  rate_fixed:
    'The rate cannot change once someone has checked in or queried their hours.',
  times_fixed:
    'Work is recorded on this shift, so its new times must overlap the old ones and stay near its check-ins. To postpone it, end it and copy it with its crew.',
  already_booked: 'This person is already booked on this shift.',
  spots_below_filled: 'Spots cannot go below the number already booked.',
  application_decided: 'This application is no longer waiting for an answer.',
  not_a_booking: 'Only a booking can be cancelled.',
  already_joined: 'This person has already joined.',
  talent_inactive: 'This person has been deactivated.',
  too_early_to_confirm: 'You can confirm in the last 48 hours before a shift.',
  already_checked_in: 'There is already a check-in for this booking.',
  form_not_on_shift: 'This form is no longer part of the shift.',
  expense_reviewed: 'This expense has been reviewed and can no longer change.',
  already_on_payment: 'That is already on a payment.',
  payment_paid: 'This payment has already been paid.',
  time_off_reviewed:
    'This time off has been reviewed and can no longer change.',
  days_already_off:
    'Some of these days have already been asked for or approved.',
  cannot_take_back:
    'Only approved time off that is not over can be taken back.',
  no_take_back: 'Nobody has asked to take this time off back.',
  duplicate_expense:
    'This receipt has already been claimed, with the same date and amount or in a corrected copy.',
  expense_not_rejected:
    'The first expense is no longer rejected, so it needs no copy.',
  expense_already_copied:
    'This rejected expense has already been claimed again.',
  expense_edited:
    'This expense has been edited. Read it again, and send its updatedAt as seen.',
  document_reviewed:
    'This document has been reviewed and can no longer be withdrawn.',
  file_empty: 'That file is empty. Save or download it again, then choose it.',
  document_not_replaceable:
    'Only a rejected, expired or expiring document can be replaced.',
  image_unreadable: 'That picture is damaged. Take or choose it again.',
  not_a_photo: 'This needs a photo, not a PDF.',
  since_deleted: 'That was saved, and has since been deleted.',
  expense_not_approved: 'Only an approved expense can be paid.',
  too_many_uploads: 'You have uploaded 2 GB in a day. Try again tomorrow.',
  query_open: 'You already have an open query about this shift.',
  needs_times: 'This cannot be approved as it stands. Set its times.',
  needs_answer: 'A query about these hours is open. Approve or reject it.',
  work_already_paid:
    'Work from that date onward is already on a payment. Choose a later date.',
  never_booked: 'This person has neither a booking nor hours on that shift.',
};

/** What can be wrong with one field. Schemas and rules name these keys. */
const faults = {
  required: 'This is required.',
  too_long: 'This is too long.',
  bad_characters: 'This contains characters that cannot be saved.',
  bad_email: 'Enter an email address.',
  bad_phone: 'Enter a phone number, using digits.',
  bad_date: 'Enter a date as YYYY-MM-DD.',
  bad_instant: 'Enter an ISO 8601 date and time with its offset.',
  bad_time: 'Enter a time as HH:mm.',
  bad_currency: 'Enter a three-letter currency code, such as GBP.',
  bad_country: 'Enter a two-letter country code, such as GB.',
  bad_rate: 'Enter a rate with at most four decimals, such as 0.45.',
  shift_or_event: 'Name a shift or an event, not both.',
  times_or_no_show: 'Give a start and an end, or mark a no-show.',
  bad_timezone: 'Enter an IANA time zone, such as Europe/London.',
  bad_slug: 'Use 2 to 40 letters, digits or hyphens.',
  bad_whatsapp_link: 'Enter an https link to WhatsApp.',
  bad_bank_digits: 'Enter exactly four digits.',
  date_out_of_range: 'Enter a date between 1900 and 2200.',
  date_in_future: 'The date cannot be in the future.',
  time_in_future: 'The time cannot be in the future.',
  end_before_start: 'The end must be after the start.',
  end_date_before_start: 'The end date cannot be before the start date.',
  span_too_long: 'This cannot last longer than 14 days.',
  too_many_copies:
    'One copy makes at most 1,000 shifts and 5,000 bookings. Repeat it fewer times.',
  break_too_long: 'The break must be shorter than the time worked.',
  six_digits: 'Enter the six digits from your authenticator app.',
  wrong_totp:
    'That code is wrong. Enter the one that the app shows now, and check the phone’s clock.',
  bad_grace_hours: 'Enter a number of hours from 0 to 720.',
  password_too_short: 'Use at least 10 characters.',
  not_a_number: 'Enter a number using digits, such as 12.50.',
  ambiguous_number:
    'That mark could mean thousands or decimals. Leave it out, as in 1250, or write 1.25.',
  too_many_decimals: 'Use at most two decimal places.',
  amount_not_positive: 'Enter an amount above 0.',
  amount_negative: 'This cannot be below 0.',
  amount_zero: 'Enter an amount other than 0.',
  whole_amount: 'This currency has no decimals. Enter a whole amount.',
  amount_too_large: 'That number is too large.',
  expense_too_large: 'An expense can be at most 10,000.',
  bad_company_code: 'Enter your ADP company code: 2 or 3 letters or digits.',
  choose_currency:
    'Some of these payments are in another currency. Choose one for this file.',
  distance_not_travel: 'Only a travel expense can give a distance.',
  no_mileage_rate:
    'Your agency has no mileage rate for that date. Enter an amount instead.',
  mileage_currency: 'A distance is paid in your agency’s currency.',
  receipt_required: 'Add a photo of the receipt.',
  photo_required: 'Add a photo.',
  file_required: 'Add a photo or a PDF.',
  not_an_option: 'Choose one of the options.',
  not_yes_or_no: 'Choose yes or no.',
  not_text: 'Enter text.',
  options_required: 'A choice needs at least one option.',
  bad_key: 'Start with a letter, then use letters, digits, - or _.',
  duplicate_key: 'Each field needs its own key.',
  unknown_field: 'This call takes nothing of this name. Check its spelling.',
  taken: 'This is already in use.',
  duplicate_id: 'Each one needs its own id.',
  not_a_position:
    'Paste coordinates such as 51.5033, -0.1196, a full Google, Apple or OpenStreetMap link, or a full plus code. An address or a postcode is not enough.',
  short_map_link:
    'A short link holds no position. Open it in a browser, then paste the full link from the address bar, or the coordinates.',
  link_without_pin:
    'That link marks no exact spot. Drop a pin on the venue, then paste its link or its coordinates.',
  short_plus_code:
    'That plus code is a short one. Paste the full code, with eight characters before the +, or the coordinates.',
  position_out_of_range:
    'That is not on the map. Latitude comes first, from -90 to 90, then longitude, from -180 to 180.',
  unknown_record: 'No such record belongs here.',
  not_payable: 'This cannot go on the payment.',
  decimal_not_text: 'Send this as a string, such as "12.50".',
  line_needs_one_source: 'A line can name a shift or an expense, not both.',
  other_currency: 'A payment holds one currency.',
};

const notifications = {
  booked: { title: "You're booked", body: '{shift} at {venue}, {when}.' },
  still_booked: {
    title: "You're still booked",
    body: 'Your agency cannot release you from {shift} at {venue}, {when}.',
  },
  declined: {
    title: 'Not this time',
    body: 'You were not booked for {shift}, {when}.',
  },
  shift_changed: { title: 'Shift changed', body: '{shift}: {changes}' },
  shift_cancelled: {
    title: 'Shift cancelled',
    body: '{shift}, {when}, is not going ahead.',
  },
  booking_moved_away: {
    title: 'Booking cancelled',
    body: 'You are no longer booked for {shift}, {when}. It has moved to a time when you have another shift or time off.',
  },
  booking_cancelled: {
    title: 'Booking cancelled',
    body: 'You are no longer booked for {shift}, {when}.',
  },
  shift_updated: {
    title: 'Shift details updated',
    body: 'Your agency has updated {parts} for {shift}, {when}.',
  },
  offered: {
    title: 'A shift is on offer to you',
    body: '{shift} ({role}) at {venue}, {when}. Accept it while a spot is free.',
  },
  waiting_list: {
    title: "You're on the waiting list",
    body: '{shift}, {when}, has filled. You will hear if a spot is offered to you.',
  },
  new_shift: {
    title: 'A new shift',
    body: 'There is a new shift that you could take.',
  },
  new_shifts: {
    title: 'New shifts',
    body: 'There are {count} new shifts that you could take.',
  },
  message: { title: 'Message from your agency', body: '{about}: {body}' },
  no_show: {
    title: 'Marked as a no-show',
    body: 'Your agency has marked you as absent from {shift}, {when}. If you were there, query your hours.',
  },
  second_check_in: {
    title: 'A second check-in',
    body: '{shift} already had a check-in. Your agency also has this one, at {time}.',
  },
  second_check_out: {
    title: 'A second check-out',
    body: '{shift} already had a check-out. Your agency also has this one, at {time}.',
  },
  pay_adjusted: {
    title: 'An adjustment to your pay',
    body: '{description}: {amount} on your next payment.',
  },
  adjustment_withdrawn: {
    title: 'An adjustment was withdrawn',
    body: '{description}: {amount} will not be on your next payment.',
  },
  take_back_approved: {
    title: 'Time off taken back',
    body: 'You can be booked again on {days}.',
  },
  take_back_rejected: { title: 'Your time off stands', body: '{days}.' },
  expense_approved: {
    title: 'Expense approved',
    body: 'Your expense of {amount} was approved.',
  },
  expense_rejected: {
    title: 'Expense rejected',
    body: 'Your expense of {amount} was rejected.',
  },
  document_approved: {
    title: 'Document approved',
    body: '{label} was approved.',
  },
  document_rejected: {
    title: 'Document rejected',
    body: '{label} was rejected.',
  },
  time_off_approved: { title: 'Time off approved', body: '{days}.' },
  time_off_over_booking: {
    title: 'Time off approved',
    body: '{days}. You are still booked to work on those days. Open the shift to drop out.',
  },
  time_off_rejected: { title: 'Time off rejected', body: '{days}.' },
  hours_approved: {
    title: 'Hours updated',
    body: 'You will be paid for {hours} on {shift}, {when}.',
  },
  hours_rejected: {
    title: 'Hours query rejected',
    body: 'Your query for {hours} on {shift}, {when}, was rejected.',
  },
  payment_adjusted: {
    title: 'Pay adjusted',
    body: 'Your pay for {days} comes to {amount} before tax.',
  },
  payment_paid: {
    title: "You've been paid",
    body: '{amount} before tax, for {days}.',
  },
};

const phrases = {
  time: 'The time is now {to} (was {from}).',
  venue: 'The venue is now {to} (was {from}).',
  role: 'The role is now {to} (was {from}).',
  break: 'The unpaid break is now {to} min (was {from} min).',
  title: 'the title',
  brief: 'the brief',
  contact: 'the contact',
  group: 'the WhatsApp group',
  forms: 'the forms',
  and: 'and',
  pin: 'The map pin for {to} has moved.',
  rate: 'The rate is now {to} (was {from}).',
  hour: '{amount} an hour',
  shift: '{amount} for the shift',
  document: 'Your document',
};

export const en = { locale: 'en-GB', refusals, faults, notifications, phrases };

export type Wording = typeof en;
export type Fault = keyof typeof faults;

import type { agencyEndpoints, RefusalCode } from '@callmark/contract';

export const INTRODUCTION = `
An agency's console calls the paths under \`/agency\` with its API key as a bearer token. The rest serve the phone app.

- Ids are UUIDs, instants are ISO 8601 and days are \`YYYY-MM-DD\` in the agency's zone. Money and hours are decimal strings, such as \`"12.50"\`.
- A list answers \`{items, removed, next, asOf}\`. Follow \`next\` to read it all. To poll for changes, send the first page's \`asOf\` as \`updatedSince\`; a record may arrive twice. On \`resync\`, read the list afresh.
- A refusal is \`{code, cause, reason, fields?}\`. Act on \`code\` or the finer \`cause\`, and show \`reason\`.
- A \`PATCH\` changes only the fields that it names. Fields and parameters that a call does not list are ignored.
- The app also keeps a WebSocket on \`/realtime\`. It sends \`{type: "auth", token}\`, hears \`ready\`, and then \`{type, shiftId, notification}\`, where \`type\` is \`booked\`, \`shift_changed\`, \`shift_cancelled\` or \`review_done\`. Both sides send \`ping\`, and every \`ready\` calls for a sync.
`.trim();

export const TAGS = {
  Agency: 'Settings and the audit trail',
  Talent: "The agency's people, and when they can work",
  Shifts: 'Work on offer',
  Bookings: 'Talent apply in the app, and the agency answers',
  Attendance: 'Check-ins, check-outs and payable hours',
  Paperwork: 'Forms, claims, documents and their files',
  Pay: 'Records of pay. Callmark moves no money and works out no tax',
  Public: 'Sign-in and health, with no token',
  App: "What the phone calls, with a person's access token",
};

export interface Note {
  tag: keyof typeof TAGS;
  description?: string;
  /** Beyond those that any call of its shape may get. */
  refusals?: RefusalCode[];
}

const REVIEW =
  'The person is told. A different verdict or note replaces the last; the same again changes nothing.';

export const AGENCY_NOTES: Record<keyof typeof agencyEndpoints, Note> = {
  getAgency: { tag: 'Agency' },
  editAgency: {
    tag: 'Agency',
    description: 'The slug and currency are fixed.',
  },
  listAudit: {
    tag: 'Agency',
    description:
      "An entry has an `action`, such as `shift.edited`, and each changed field's old and new value. The `actor` of an import is `admin`.",
  },

  listTalent: { tag: 'Talent' },
  addTalent: {
    tag: 'Talent',
    description:
      'The person is mailed a code, with which they choose a password in the app. A server with no mail set up answers with `inviteCode` instead.',
    refusals: ['email_taken'],
  },
  editTalent: {
    tag: 'Talent',
    description: 'A new email ends the codes that were issued for the old one.',
    refusals: ['email_taken', 'wrong_state'],
  },
  inviteTalent: {
    tag: 'Talent',
    description: 'This also lets a deactivated person back in.',
    refusals: ['email_taken', 'wrong_state'],
  },
  deactivateTalent: {
    tag: 'Talent',
    description:
      'Signs them out at once and cancels their upcoming bookings. Their records stay.',
  },
  eraseTalent: {
    tag: 'Talent',
    description:
      'This cannot be undone. What they are owed goes on a pending payment. Review their hours and claims first: `settlement.undecided` lists any that were left.',
  },
  listAvailability: {
    tag: 'Talent',
    description: 'Availability only advises: it blocks no booking.',
  },
  listTimeOff: { tag: 'Talent' },
  reviewTimeOff: {
    tag: 'Talent',
    description: `Approved time off blocks new bookings, and cancels none. ${REVIEW}`,
  },

  listShifts: {
    tag: 'Shifts',
    description: '`from` and `to` go by the day of the call time.',
  },
  publishShift: {
    tag: 'Shifts',
    description: 'Talent can apply at once. A shift lasts at most 14 days.',
  },
  getShift: { tag: 'Shifts' },
  editShift: {
    tag: 'Shifts',
    description:
      'Times may be corrected into the past. The rate is fixed once anyone has checked in or queried their hours, `spots` cannot go below `filled`, and a cancelled shift cannot be edited.',
    refusals: ['shift_not_open', 'wrong_state'],
  },
  cancelShift: {
    tag: 'Shifts',
    description:
      'Everyone who applied or is booked is told. A shift that has ended cannot be cancelled.',
    refusals: ['shift_not_open'],
  },

  listApplications: {
    tag: 'Bookings',
    description:
      '`status=applied` lists those that await an answer, and `releaseRequested=true` the people who ask to drop out.',
  },
  book: {
    tag: 'Bookings',
    description:
      'Checks the spots, clashes and approved time off again, then tells the person. Safe to repeat.',
    refusals: [
      'shift_not_open',
      'overlaps_booking',
      'overlaps_time_off',
      'wrong_state',
    ],
  },
  decline: {
    tag: 'Bookings',
    description: 'Only while it is `applied`. The person is told.',
    refusals: ['wrong_state'],
  },
  keepBooking: {
    tag: 'Bookings',
    description:
      'Clears the request. The person is told that they are still expected, unless they have checked in or the shift is over. To agree instead, cancel the booking.',
    refusals: ['wrong_state'],
  },
  cancelBooking: {
    tag: 'Bookings',
    description: 'Only before the person checks in. They are told.',
    refusals: ['wrong_state'],
  },

  listAttendance: { tag: 'Attendance' },
  reviewAttendance: {
    tag: 'Attendance',
    description:
      'What was clocked stays on record. The person is told if their payable hours change, and the next pay run settles any difference from what was paid.',
  },
  listRefusedAttendance: {
    tag: 'Attendance',
    description:
      'Such as a check-in made offline for a shift that had been moved. `code` names the rule.',
  },
  listHoursQueries: { tag: 'Attendance' },
  reviewHoursQuery: {
    tag: 'Attendance',
    description: `Approving makes its hours the payable ones. ${REVIEW}`,
  },

  listForms: { tag: 'Paperwork' },
  createForm: {
    tag: 'Paperwork',
    description: "Ask for it by putting its id in a shift's `formIds`.",
  },
  editForm: { tag: 'Paperwork' },
  listFormResponses: { tag: 'Paperwork' },
  listExpenses: { tag: 'Paperwork' },
  reviewExpense: {
    tag: 'Paperwork',
    description: `${REVIEW} A claim that is on a payment cannot be reviewed again.`,
    refusals: ['wrong_state'],
  },
  listDocuments: { tag: 'Paperwork' },
  reviewDocument: { tag: 'Paperwork', description: REVIEW },
  getMedia: { tag: 'Paperwork' },

  listPayments: {
    tag: 'Pay',
    description: '`from` and `to` go by the last day of the period.',
  },
  exportPayments: {
    tag: 'Pay',
    description:
      'A row a payment line, in UTF-8 with a byte-order mark. Text that a spreadsheet would run as a formula gets a leading apostrophe.',
  },
  createPayment: {
    tag: 'Pay',
    description:
      'For what a pay run does not make, such as a bonus or a claim in another currency. A line may name a shift or an approved claim that is on no payment yet. When that shift’s hours are next decided, a run pays the difference, and keeps whatever you added on top of the hours.',
    refusals: ['wrong_state'],
  },
  markPaid: { tag: 'Pay', description: 'The person is told. Safe to repeat.' },
  deletePayment: {
    tag: 'Pay',
    description: 'Its shifts and claims become unpaid again.',
    refusals: ['wrong_state'],
  },
  runPay: {
    tag: 'Pay',
    description:
      'Makes one payment a person, and pays nothing twice. Work with a flag, an open query, no check-out or over 30 minutes more than planned is `skipped`: review it, then run its period again. Every later run names it until it is on a payment, as it does anything else still unpaid from before its period (`earlier_period`).',
  },
};

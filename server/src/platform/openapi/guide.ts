import type { AGENCY_AREAS } from '@callmark/contract';

export const INTRODUCTION = `
A program calls the paths under \`/agency\` with the agency's API key as a bearer token, and acts as an owner. The console calls them with the cookie from \`/staff/login\`. The rest serve the phone app.

- Ids are UUIDs, instants are ISO 8601 and days are \`YYYY-MM-DD\` in the agency's zone. Money and hours are decimal strings, such as \`"12.50"\`.
- A list answers \`{items, removed, next, asOf}\`. Follow \`next\` to read it all. To poll for changes, send the first page's \`asOf\` as \`updatedSince\`; a record may arrive twice. On \`resync\`, read the list afresh.
- A supervisor reaches only the rosters of their own events. Their answers leave out every amount of money, home address, birth date and bank or payroll detail.
- A refusal is \`{code, cause, reason, fields?}\`. Act on \`code\` or the finer \`cause\`, and show \`reason\`.
- A \`PATCH\` changes only the fields that it names. Under \`/agency\`, a field or query parameter that the call does not list is refused as \`invalid\`. The record's own read-only fields are ignored, so it may be sent back whole.
- The app also keeps a WebSocket on \`/realtime\`. It sends \`{type: "auth", token}\`, hears \`ready\`, and then \`{type, shiftId, notification}\`, where \`type\` is \`booked\`, \`shift_changed\`, \`shift_cancelled\` or \`review_done\`. Both sides send \`ping\`, and every \`ready\` or \`changed\` calls for a sync.
`.trim();

export const TAGS: Record<
  keyof typeof AGENCY_AREAS | 'Staff' | 'Public' | 'App',
  string
> = {
  Agency: 'Settings and the audit trail',
  Access: 'Staff, their roles and the API key',
  Talent: "The agency's people, and when they can work",
  'People and search':
    'What a console shows of people, and one search across people, events, shifts and venues.',
  Privacy: 'Deletion requests and erasure',
  Qualifications: 'Licences and checks that shifts require',
  Events: 'Venues, events, publishing and messages',
  Shifts: 'Changes to published work',
  Bookings: 'Talent apply in the app, and the agency answers',
  Schedule:
    'How far events and shifts are staffed, who is on them, and who could be.',
  Today: 'What waits for a decision, and who has turned up.',
  Timesheets: 'Check-ins, check-outs and what each shift is worth',
  'Timesheet overview': 'Timesheets with names, and the evidence for each',
  Paperwork: 'Forms, expenses, time off, documents and their files',
  Pay: 'Records of pay. Callmark moves no money and works out no tax',
  'Payroll files': 'Files for a payroll package, and statements',
  'Payroll overview':
    'Previews, periods, payments and costs, with names and totals',
  Imports: 'People and shifts from spreadsheets',
  Staff: "A staff member's own session and account",
  Public: 'Sign-in and health, with no token',
  App: "What the phone calls, with a person's access token",
};

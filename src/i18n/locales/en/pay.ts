export const pay = {
  empty: 'No pay yet',
  emptyDetail:
    'Once you are booked, you can follow each shift here until it is paid.',
  toCome: 'Earned, still to be paid',
  mayChange: '{{amount}} of this is in review and may change.',
  beforeTax: 'before tax',
  estimated: 'estimated',
  plus: 'Plus {{amounts}}',
  nextDue: 'Next due {{date}}',
  lastPaid: 'To date · last on {{date}}',
  figures: {
    booked: { name: 'Booked ahead', short: 'Booked', none: 'No shifts booked' },
    unpaid: {
      name: 'Awaiting payroll',
      short: 'Awaiting payroll',
      none: 'Nothing is waiting',
    },
    pending: {
      name: 'Pending',
      short: 'Pending',
      none: 'No payment on its way',
    },
    paid: { name: 'Paid', short: 'Paid', none: 'Nothing yet' },
  },
  count: {
    shifts_one: '{{count}} shift',
    shifts_other: '{{count}} shifts',
    expenses_one: '{{count}} claim',
    expenses_other: '{{count}} claims',
    payments_one: '{{count}} payment',
    payments_other: '{{count}} payments',
    held: '{{count}} held',
    missed: '{{count}} with no check-in',
  },
  chart: {
    title: 'Pay by month worked, before tax',
    total: '{{amount}} before tax',
    nothing: 'Nothing worked or booked',
  },
  standings: {
    nothing: 'Nothing to pay',
    held: 'Held',
    unpaid: 'Awaiting payroll',
    pending: 'Pending',
    paid: 'Paid',
  },
  calculation: {
    hour: '{{hours}} h × {{rate}}',
    shift: '{{hours}} h at a flat {{rate}}',
  },
  correction: 'Corrected to {{now}}, less {{earlier}} on earlier payments.',
  expenseNames: {
    travel: 'Travel claim',
    meals: 'Meals claim',
    parking: 'Parking claim',
    other: 'Claim',
  },
  heldFor: {
    missing_check_out: 'Held: no check-out',
    open_query: 'Held: query open',
    flagged: 'Held: check-in flagged',
    overrun: 'Held: ran over',
    other_currency: 'Held: other currency',
  },
  holds: {
    missed:
      'No hours count without a check-in. If you worked this shift, tell your agency when.',
    missing_check_out:
      'There is no check-out, so no hours count yet. Tell your agency when you finished.',
    open_query:
      'Your agency has your query. Pay for this shift is settled once they answer.',
    flagged:
      'Your check-in was flagged, so your agency reviews it before paying. You don’t need to do anything.',
    overrun:
      'You clocked over half an hour more than planned, so your agency reviews it before paying. If the times are wrong, query them.',
    other_currency:
      'This is in another currency, so your agency pays it separately. Ask them if it does not come.',
  },
  booked: {
    note: 'Estimated from the planned times. You are paid for the hours you work.',
    emptyDetail: 'Once you are booked, your expected pay shows here.',
  },
  unpaid: {
    title: 'Awaiting payroll',
    label: 'Worked shifts and approved claims',
    held: 'Held',
    missed: 'No check-in',
    ready: 'Ready for payroll',
    emptyDetail:
      'Worked shifts and approved claims stay here until your agency puts them on a payment.',
  },
  payments: {
    title: 'Payments',
    seeAll: 'All payments',
    all: { name: 'All', empty: 'No payments yet' },
    pending: { name: 'Pending', empty: 'No payment is pending' },
    paid: { name: 'Paid', empty: 'Nothing has been paid yet' },
    emptyDetail: 'A payment shows here as soon as your agency prepares it.',
  },
  payment: {
    title: 'Payment',
    due: 'Due {{date}}',
    undated: 'No pay date yet',
    negative:
      'This takes back more than it adds. Ask your agency how it will be settled.',
    kinds: {
      shift: 'Shifts',
      correction: 'Corrections',
      expense: 'Expenses',
      other: 'Other',
    },
    missing: 'This payment is not available',
    missingDetail:
      'Your agency may have withdrawn it to make another. Anything you are owed still shows under Pay.',
  },
  discrepancy: {
    less: '{{difference}} less than your hours come to: {{calculation}} is {{expected}}.',
    more: '{{difference}} more than your hours come to: {{calculation}} is {{expected}}.',
    cut: 'Your agency set these hours. That is {{difference}} less than you clocked: {{calculation}} is {{expected}}.',
    changed:
      'The hours have changed since. The difference, {{difference}}, goes on a later payment.',
    corrected: 'Corrected later, on the payment for {{period}}.',
    expense: 'You claimed {{amount}}. Ask your agency about the difference.',
  },
  worked: {
    title: 'Worked shifts',
    byHand: 'Your agency set this amount.',
    seeAll: 'All worked shifts',
    note: 'Payable hours, and pay before tax.',
    empty: 'No worked shifts yet',
    emptyDetail: 'Each shift shows here with its hours once you check out.',
  },
  expenses: {
    title: 'Expenses',
    shortcut: 'My claims',
    invitation: 'Claim travel, meals and parking',
    waiting_one: '{{count}} claim in review',
    waiting_other: '{{count}} claims in review',
  },
  hours: {
    title: 'Hours and pay',
    clocked: 'Clocked',
    payable: 'Payable',
    pay: 'Before tax',
    none: 'None',
    payment: 'Payment, {{period}}',
    cancelled: 'Worked it anyway? Tell your agency your hours.',
  },
  query: {
    title: 'Query my hours',
    clocked: 'Clocked {{times}}',
    noCheckIn: 'No check-in on record',
    noCheckOut: 'Checked in at {{time}}, with no check-out',
    start: { time: 'Started at', day: 'Start date' },
    end: { time: 'Finished at', day: 'End date' },
    skipped:
      'The clocks went forward that night, so there was no {{picked}}. This is set to {{clock}}.',
    repeated: 'The clocks went back that night. Which {{clock}}?',
    first: 'Before the change',
    second: 'After the change',
    break: 'Unpaid break, in minutes',
    notMinutes: 'Enter whole minutes, such as 30.',
    note: 'Note',
    notePlaceholder: 'What happened, and who can confirm it',
    noteHint: 'Your agency decides. What you clocked stays on record.',
    ifApproved: 'If approved',
    more: '{{amount}} more than now',
    less: '{{amount}} less than now',
    send: 'Send query',
    sent: 'Query sent to your agency',
    withBreak: '{{times}}, {{minutes}} min break',
    statuses: {
      open: 'Query open',
      approved: 'Query approved',
      rejected: 'Query rejected',
    },
  },
};

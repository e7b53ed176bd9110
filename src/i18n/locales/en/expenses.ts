export const expenses = {
  title: 'Expenses',
  expense: 'Expense',
  add: 'New expense',
  edit: 'Edit expense',
  expenseForShift: 'Claim an expense',
  empty: 'No expenses yet',
  emptyDetail:
    'Paid for travel, a meal or parking? Photograph the receipt and claim it back, even without a signal.',
  missing: 'This expense is not available',
  missingDetail: 'It may have been deleted. Refresh to look again.',
  categories: {
    travel: 'Travel',
    meals: 'Meals',
    parking: 'Parking',
    other: 'Other',
  },
  statuses: {
    submitted: 'Submitted',
    approved: 'Approved',
    rejected: 'Rejected',
    paid: 'Paid',
  },
  next: {
    submitted: 'You can edit or delete it until your agency reviews it.',
    approved: 'Your agency will add it to a payment.',
    rejected: 'It will not be paid. You can correct a copy and claim again.',
    copied: 'It will not be paid, and you have claimed it again.',
    paid: 'Your agency has paid it.',
  },
  totals: { submitted: 'Awaiting review', approved: 'To be paid' },
  fields: {
    receipt: 'Receipt',
    route: 'Odometer or route',
    basis: 'Claim by',
    amount: 'Amount',
    currency: 'Currency',
    category: 'Category',
    date: 'Date',
    shift: 'Shift',
    note: 'Note',
  },
  bases: { amount: 'What I paid', distance: 'Distance' },
  distanceIn: {
    mi: 'Distance in miles',
    km: 'Distance in kilometres',
    unknown: 'Distance',
  },
  mileageRate: {
    mi: 'Your agency pays {{rate}} a mile.',
    km: 'Your agency pays {{rate}} a kilometre.',
  },
  photoHints: {
    receipt: 'Get the total and the date in the picture.',
    route: 'The picture should show the distance.',
  },
  lookalike: {
    title: 'Already claimed?',
    message:
      'You already have an expense of {{amount}} on {{date}}, under {{category}}. Save this one only if it is a separate cost, such as the fare home.',
    confirm: 'Save as a separate expense',
  },
  related: {
    original: 'Your first expense',
    copy: 'Your new expense',
    advice:
      'Your first expense stands, so you can dismiss this one. If it was a separate cost, give it its own receipt.',
  },
  notePlaceholder: 'What was it for?',
  noShift: 'Not for a shift',
  copy: 'Copy into a new expense',
  saved: 'Expense saved',
  remove: {
    title: 'Delete this expense?',
    message: 'Your agency will not pay it. This cannot be undone.',
    confirm: 'Delete expense',
    done: 'Expense deleted',
  },
};

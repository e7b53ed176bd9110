import { COLLEAGUES, SECOND_AGENCY } from '../../../dev/sample/people';
import { open, press, see, type Tour } from '../steps';

export const empty: Tour = {
  person: COLLEAGUES.twoAgencies,
  agency: SECOND_AGENCY.slug,
  scenes: {
    'shifts-empty': [],
    'open-empty': [open('Open')],
    'applications-empty': [open('Applications')],
    'inbox-empty': [open('Inbox')],
    'outbox-empty': [open('Outbox')],
    'pay-empty': [open('Pay')],
    'booked-ahead-empty': [open('BookedAhead')],
    'payments-empty': [open('PaymentList')],
    'unpaid-empty': [open('Unpaid')],
    'worked-shifts-empty': [open('WorkedShifts')],
    'payment-missing': [open('Payment', { id: 'nothing' })],
    'expense-missing': [open('Expense', { id: 'nothing' })],
    'document-missing': [open('Document', { id: 'nothing' })],
    'expenses-empty': [open('ExpenseList')],
    'documents-empty': [open('DocumentList')],
    'availability-empty': [open('Availability')],
    'time-off-empty': [open('TimeOffList')],
    'deletion-requested': [
      open('Profile'),
      press('profile.deletion.title'),
      press('profile.deletion.confirm'),
      see('profile.deletion.doneTitle'),
    ],
  },
};

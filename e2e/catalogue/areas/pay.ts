import { LEAD } from '../../../dev/sample/people';
import { back, close, fill, open, press, set, type Tour } from '../steps';

export const pay: Tour = {
  person: LEAD,
  scenes: {
    pay: [open('Pay')],
    expenses: [open('ExpenseList')],
    'booked-ahead': [open('BookedAhead')],
    unpaid: [open('Unpaid')],
    payments: [open('PaymentList')],
    payment: [open('Payment', { id: 'pendingPayment' })],
    'worked-shifts': [open('WorkedShifts')],
    'hours-query': [open('HoursQuery', { shiftId: 'unfinishedShift' })],
    'expense-rejected': [open('Expense', { id: 'rejectedExpense' })],
    expense: [open('Expense', { id: 'submittedExpense' })],
    'photo-viewer': [press('common.photo.view')],
    'expense-delete': [close, press('common.delete')],
    'expense-new': [open('ExpenseForm')],
    'expense-currency': [press('expenses.fields.currency')],
    'expense-shift': [close, press('expenses.fields.shift')],
    'expense-errors': [close, press('common.save')],
    discard: [fill('expenses.fields.amount', '12.50'), back],
    'form-submitted': [
      press('common.discard.confirm'),
      open('Form', { shiftId: 'workedShift', formId: 'uniformForm' }),
    ],
    form: [open('Form', { shiftId: 'workedShift', formId: 'reportForm' })],
    'form-errors': [press('forms.submit')],
    'camera-ask': [
      set({ camera: 'askable' }),
      open('ExpenseForm'),
      press('common.file.camera'),
    ],
  },
};

import { EXPENSES } from '../../../dev/sample/expenses';
import { LEAD } from '../../../dev/sample/people';
import {
  answer,
  back,
  close,
  fill,
  open,
  pickDate,
  press,
  see,
  set,
  type Step,
  type Tour,
} from '../steps';

const scrollToTimesheet: Step = ({ page, t }) =>
  page
    .getByRole('heading', { name: t('pay.hours.title') })
    .last()
    .evaluate(heading => heading.parentElement.parentElement.scrollIntoView());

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
    'payment-paid': [open('Payment', { id: 'paidPayment' })],
    'finish-time': [open('HoursQuery', { shiftId: 'unfinishedShift' })],
    'shift-corrected': [
      open('Shift', { id: 'correctedShift' }),
      scrollToTimesheet,
    ],
    'hours-query': [press('pay.query.titles.query')],
    'expense-mileage': [open('Expense', { id: 'mileageExpense' })],
    timesheet: [open('Shift', { id: 'workedShift' }), scrollToTimesheet],
    'expense-rejected': [open('Expense', { id: 'rejectedExpense' })],
    'expense-copy': [press('expenses.copy')],
    expense: [open('Expense', { id: 'submittedExpense' })],
    'photo-viewer': [press('common.photo.view')],
    'expense-delete': [close, press('common.delete')],
    'expense-new': [open('ExpenseForm')],
    'expense-currency': [press('expenses.fields.currency')],
    'expense-shift': [close, press('expenses.fields.shift')],
    'expense-errors': [close, press('common.save')],
    'expense-distance': [
      press('expenses.bases.distance', 'radio'),
      fill('expenses.distanceIn.mi', '42.5'),
      press('common.file.camera'),
    ],
    'expense-lookalike': [
      press('expenses.bases.amount', 'radio'),
      fill('expenses.fields.amount', EXPENSES.cab.amount),
      ...pickDate('expenses.fields.date', -2),
      press('common.save'),
      see('expenses.lookalike.title'),
    ],
    discard: [close, back],
    'form-submitted': [
      press('common.discard.confirm'),
      open('Form', { shiftId: 'workedShift', formId: 'uniformForm' }),
    ],
    form: [open('Form', { shiftId: 'workedShift', formId: 'reportForm' })],
    'form-errors': [press('forms.submit')],
    'form-missing': [
      open('Form', { shiftId: 'workedShift', formId: 'nothing' }),
    ],
    'camera-ask': [
      set({ camera: 'askable' }),
      open('ExpenseForm'),
      press('common.file.camera'),
    ],
    'camera-denied': [press('common.continue'), answer('Don’t allow')],
  },
};

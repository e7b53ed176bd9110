import { inDays } from '../../../dev/sample/actors';
import { EXPENSES } from '../../../dev/sample/expenses';
import { LEAD } from '../../../dev/sample/people';
import {
  back,
  close,
  fill,
  open,
  press,
  see,
  set,
  type Step,
  type Tour,
} from '../steps';

const pickDayOfCab: Step = ({ phone }) => phone.pickDate(inDays(-2));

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
    'finish-time': [open('HoursQuery', { shiftId: 'unfinishedShift' })],
    'shift-corrected': [
      open('Shift', { id: 'correctedShift' }),
      scrollToTimesheet,
    ],
    'hours-query': [press('pay.query.titles.query')],
    'expense-mileage': [open('Expense', { id: 'mileageExpense' })],
    timesheet: [open('Shift', { id: 'workedShift' }), scrollToTimesheet],
    'expense-rejected': [open('Expense', { id: 'rejectedExpense' })],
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
      press('expenses.fields.date'),
      pickDayOfCab,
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
    'camera-ask': [
      set({ camera: 'askable' }),
      open('ExpenseForm'),
      press('common.file.camera'),
    ],
  },
};

import { HOUR_MS } from '@callmark/contract';
import { LEAD } from '../../../dev/sample/people';
import {
  checkIn,
  crash,
  open,
  press,
  refuseSync,
  see,
  set,
  type Step,
  type Tour,
} from '../steps';

const workUntilEnd: Step = ({ page, sample }) =>
  page.clock.setSystemTime(sample.now + 7 * HOUR_MS);

export const trouble: Tour = {
  person: LEAD,
  scenes: {
    'sync-failed': [
      open('Pay'),
      refuseSync,
      press('common.refresh'),
      see('common.syncFailed'),
    ],
    'open-offline': [set({ signal: 'offline' }), open('Open')],
    'offer-offline': [open('Shift', { id: 'offeredShift' })],
    'expense-offline': [open('Expense', { id: 'submittedExpense' })],
    'availability-offline': [open('Availability')],
    'time-off-offline': [open('TimeOffForm')],
    'check-in-offline': [
      open('Shifts'),
      checkIn,
      see('attendance.in.withPhoto'),
    ],
    'checked-in-offline': [
      press('attendance.in.withPhoto'),
      see('outbox.waiting'),
    ],
    'shifts-offline': [open('Shifts')],
    'check-out': [press('attendance.button.out')],
    'check-out-early': [press('attendance.out.title')],
    'checked-out-offline': [
      workUntilEnd,
      press('attendance.checkOutNow'),
      see('pay.standings.unsent'),
    ],
    'unpaid-unsent': [open('Unpaid')],
    'payment-offline': [open('Payment', { id: 'pendingPayment' })],
    outbox: [open('Outbox')],
    'sign-out-unsent': [open('Profile'), press('profile.signOut.title')],
    'upload-failed': [
      open('Outbox'),
      set({ signal: 'online', uploadsToFail: 99 }),
      see('outbox.failed'),
    ],
    crash: [crash],
  },
};

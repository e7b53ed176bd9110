import { LEAD } from '../../../dev/sample/people';
import {
  checkIn,
  crash,
  open,
  press,
  refuseSync,
  see,
  set,
  type Tour,
} from '../steps';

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

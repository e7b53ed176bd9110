import { LEAD } from '../../../dev/sample/people';
import {
  answer,
  checkIn,
  close,
  moveVenue,
  open,
  press,
  relaunch,
  see,
  set,
  type Tour,
} from '../steps';

export const shifts: Tour = {
  person: LEAD,
  scenes: {
    shifts: [],
    'check-in': [checkIn, see('attendance.in.withPhoto')],
    open: [open('Open')],
    'open-dates': [press('shifts.filters.presets.any')],
    'open-roles': [close, press('shifts.filters.anyRole')],
    applications: [open('Applications')],
    'shift-open': [open('Shift', { id: 'openShift' })],
    'shift-due': [open('Shift', { id: 'dueShift' })],
    'shift-booked': [open('Shift', { id: 'laterShift' })],
    'shift-drop-out': [press('shifts.release.action')],
    'shift-cancelled': [open('Shift', { id: 'cancelledShift' })],
    'shift-worked': [open('Shift', { id: 'workedShift' })],
    'shift-flagged': [open('Shift', { id: 'flaggedShift' })],
    'shift-queried': [open('Shift', { id: 'queriedShift' })],
    'shift-unfinished': [open('Shift', { id: 'unfinishedShift' })],
    'shift-missing': [open('Shift', { id: 'nothing' })],
    'check-in-too-early': [
      open('Clock', { shiftId: 'laterShift', direction: 'in' }),
    ],
    'check-out-late': [
      open('Shift', { id: 'unfinishedShift' }),
      press('attendance.late.action'),
      press('attendance.out.title'),
    ],
    'check-in-away': [
      open('Shifts'),
      set({ position: 'away' }),
      checkIn,
      see('attendance.willFlag'),
    ],
    'check-in-location-off': [
      open('Shifts'),
      set({ position: 'off' }),
      checkIn,
      see('attendance.position.off.title'),
    ],
    'location-ask': [open('Shifts'), set({ location: 'askable' }), checkIn],
    'location-denied': [press('common.continue'), answer('Don’t allow')],
    inbox: [open('Inbox')],
    'notification-banner': [moveVenue],
    'reminders-ask': [
      set({ notifications: 'askable' }),
      relaunch,
      press('inbox.reminders.title'),
    ],
  },
};

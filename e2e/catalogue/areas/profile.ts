import { LEAD } from '../../../dev/sample/people';
import {
  close,
  fill,
  loseAnHour,
  open,
  press,
  relaunch,
  see,
  type Tour,
} from '../steps';

export const profile: Tour = {
  person: LEAD,
  scenes: {
    profile: [open('Profile')],
    theme: [press('profile.theme.title')],
    language: [close, press('profile.language.title')],
    'reminders-off': [close, press('profile.reminders.title', 'switch')],
    calendar: [close, press('profile.calendar.title')],
    'calendar-link': [
      press('profile.calendar.create'),
      see('profile.calendar.ready'),
    ],
    download: [close, press('profile.download.title')],
    deletion: [close, press('profile.deletion.title')],
    'sign-out': [close, press('profile.signOut.title')],
    'personal-details': [open('PersonalDetails')],
    'new-password': [open('NewPassword')],
    privacy: [open('Privacy')],
    documents: [open('DocumentList')],
    document: [open('Document', { id: 'rejectedDocument' })],
    'document-new': [open('DocumentForm')],
    availability: [open('Availability')],
    'availability-add': [press('availability.add')],
    'availability-edit': [close, press('availability.editSlot')],
    'time-off': [open('TimeOffList')],
    'time-off-delete': [press('availability.timeOff.deleteDays')],
    'time-off-new': [open('TimeOffForm')],
    toast: [
      open('PersonalDetails'),
      fill('profile.details.postcode', 'N16 8RF'),
      press('common.save'),
      see('common.saved'),
    ],
    'clock-wrong': [loseAnHour, relaunch, see('common.clockWrong')],
  },
};

import { COLLEAGUES, LEAD, SECOND_AGENCY } from '../../dev/sample/people';
import {
  answer,
  crash,
  fill,
  leadingTo,
  loseAnHour,
  moveVenue,
  open,
  press,
  refuseSync,
  relaunch,
  see,
  set,
  signIn,
  stallSync,
  type Step,
} from './steps';

export interface Tour {
  /** Who is signed in at the start. */
  person?: { email: string };
  agency?: string;
  /** Each goes on from the one before. */
  scenes: Record<string, Step[]>;
}

const back = press('common.back');
const close = press('common.close');
const checkIn = leadingTo('Clock', press('attendance.button.in'));

/** Every screen, sheet and main state of the app. */
export const TOURS: Record<string, Tour> = {
  shifts: {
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
        open('Shifts'),
        press('shifts.unfinished.checkOut'),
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
  },
  pay: {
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
  },
  profile: {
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
  },
  trouble: {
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
  },
  empty: {
    person: COLLEAGUES.twoAgencies,
    agency: SECOND_AGENCY.slug,
    scenes: {
      'shifts-empty': [],
      'open-empty': [open('Open')],
      'applications-empty': [open('Applications')],
      'inbox-empty': [open('Inbox')],
      'outbox-empty': [open('Outbox')],
      'pay-empty': [open('Pay')],
      'payments-empty': [open('PaymentList')],
      'booked-ahead-empty': [open('BookedAhead')],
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
  },
  'signing-in': {
    scenes: {
      'sign-in': [leadingTo('SignIn', relaunch)],
      'single-sign-on': [leadingTo('SingleSignOn', press('auth.signIn.sso'))],
      invitation: [
        back,
        leadingTo('SetPassword', press('auth.signIn.invitation')),
      ],
      'forgotten-password': [
        back,
        leadingTo('ForgottenPassword', press('auth.signIn.forgotten')),
      ],
      'sign-in-errors': [back, press('auth.signIn.submit')],
      'not-invited': [
        ...signIn(COLLEAGUES.unlinked),
        see('auth.notInvited.title'),
      ],
      'choose-agency': [
        press('auth.notInvited.back'),
        ...signIn(COLLEAGUES.twoAgencies),
        see('auth.signIn.chooseAgency'),
      ],
      'unlock-offer': [
        close,
        set({ biometry: 'face' }),
        stallSync,
        ...signIn(LEAD),
        see('auth.offer.message'),
      ],
      'shifts-loading': [press('auth.offer.accept')],
      'open-loading': [press('common.tabs.Open', 'tab')],
      'open-never-loaded': [set({ signal: 'offline' })],
      locked: [relaunch, answer('Fail'), see('auth.lock.failed')],
      'locked-password': [press('auth.lock.usePassword')],
    },
  },
};

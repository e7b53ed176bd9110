import { FESTIVAL } from '../../../dev/sample/jobs';
import { COLLEAGUES, LEAD } from '../../../dev/sample/people';
import {
  changeUnderApplicant,
  close,
  fill,
  open,
  press,
  scrollTo,
  see,
  type Tour,
} from '../steps';

export const events: Tour = {
  person: LEAD,
  scenes: {
    'open-suits-me': [
      open('Open'),
      press('shifts.filters.suitsMe', 'checkbox'),
    ],
    event: [press('shifts.filters.suitsMe', 'checkbox'), scrollTo(FESTIVAL)],
    'event-needs': [scrollTo('First aider')],
    'event-waiting-list': [scrollTo('Host')],
    'event-applied': [
      scrollTo('Steward'),
      press('shifts.event.days.all'),
      see('shifts.event.failed_one'),
    ],
    'shift-offered': [open('Shift', { id: 'offeredShift' })],
    'shift-new-terms': [open('Shift', { id: 'changedShift' })],
    'shift-messages': [open('Shift', { id: 'festivalShift' })],
    contact: [press('common.contact.title')],
    'shift-waiting-list': [close, open('Shift', { id: 'waitingShift' })],
    'ask-to-drop-out': [
      open('Shift', { id: 'dueShift' }),
      press('shifts.release.action'),
      fill('shifts.release.reason', 'My train is cancelled'),
    ],
    'shift-asked-to-drop-out': [
      press('shifts.release.request.confirm'),
      see('shifts.release.asked'),
      open('Shifts'),
      open('Shift', { id: 'dueShift' }),
    ],
    'shift-needs': [
      press('shifts.answers.takeBackRelease.action'),
      see('shifts.release.action'),
      open('Shift', { id: 'licensedShift' }),
    ],
    'stale-terms': [
      changeUnderApplicant,
      press('shifts.apply.action'),
      see('shifts.stale.apply.message'),
    ],
  },
};

export const newcomer: Tour = {
  person: COLLEAGUES.newcomer,
  scenes: {
    'first-steps': [],
    'document-required': [press('shifts.firstSteps.document')],
    'documents-required': [open('DocumentList')],
    'open-unqualified': [open('Open')],
  },
};

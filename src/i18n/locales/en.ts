import { agencies } from './en/agencies';
import { attendance } from './en/attendance';
import { auth } from './en/auth';
import { availability } from './en/availability';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { documents } from './en/documents';
import { expenses } from './en/expenses';
import { forms } from './en/forms';
import { inbox } from './en/inbox';
import { measures } from './en/measures';
import { outbox } from './en/outbox';
import { pay } from './en/pay';
import { permissions } from './en/permissions';
import { profile } from './en/profile';
import { reminders } from './en/reminders';
import { shifts } from './en/shifts';
import { unlockPrompt } from './en/unlock-prompt';

export const en = {
  agencies,
  attendance,
  auth,
  availability,
  calendar,
  common,
  documents,
  expenses,
  forms,
  inbox,
  measures,
  outbox,
  pay,
  permissions,
  profile,
  reminders,
  shifts,
  unlockPrompt,
};

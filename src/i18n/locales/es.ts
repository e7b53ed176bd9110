import type { en } from './en';
import { agencies } from './es/agencies';
import { attendance } from './es/attendance';
import { auth } from './es/auth';
import { availability } from './es/availability';
import { calendar } from './es/calendar';
import { common } from './es/common';
import { documents } from './es/documents';
import { expenses } from './es/expenses';
import { forms } from './es/forms';
import { inbox } from './es/inbox';
import { measures } from './es/measures';
import { outbox } from './es/outbox';
import { pay } from './es/pay';
import { permissions } from './es/permissions';
import { profile } from './es/profile';
import { reminders } from './es/reminders';
import { shifts } from './es/shifts';
import { unlockPrompt } from './es/unlock-prompt';

export const es: typeof en = {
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

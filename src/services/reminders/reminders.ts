import { createSelector } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { translatorFor } from '../../i18n/i18n';
import {
  selectHasOtherAgency,
  selectSlot,
} from '../../redux/selectors/agencies';
import { selectNotificationPermission } from '../../redux/selectors/alerts';
import { selectShownAttendanceByShift } from '../../redux/selectors/attendance';
import { selectLastSyncedAt } from '../../redux/selectors/connection';
import { selectLanguage } from '../../redux/selectors/preferences';
import {
  selectApplications,
  selectShiftsById,
} from '../../redux/selectors/records';
import { selectAgency } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store/store';
import type { Context } from '../context';
import { watch } from '../watch';
import { planReminders, type ReminderFacts } from './plan-reminders';

/** A cache that has yet to be filled says nothing about the reminders already set. */
const selectCanPlan = (state: RootState): boolean =>
  selectNotificationPermission(state) === 'granted' &&
  selectLastSyncedAt(state) !== null;

const selectReminderFacts = createSelector(
  [
    selectCanPlan,
    selectAgency,
    selectApplications,
    selectShiftsById,
    selectShownAttendanceByShift,
    selectLanguage,
    selectHasOtherAgency,
  ],
  (
    canPlan,
    agency,
    applications,
    shifts,
    attendance,
    language,
    namesAgency,
  ): ReminderFacts | null =>
    canPlan && agency
      ? { agency, applications, shifts, attendance, language, namesAgency }
      : null,
);

interface Reminders {
  /** Tells the phone the plan, unless it already has it. Never rejects. */
  update: () => Promise<void>;
  /** Updates on each change that matters. Returns a function that stops it. */
  follow: () => () => void;
  clear: () => Promise<void>;
}

export function createReminders({
  device,
  store,
  clock,
  flush,
  report,
}: Context): Reminders {
  const serially = pLimit(1);
  let scheduled: string | null = null;

  const update = (): Promise<void> =>
    serially(async () => {
      // A reminder opens its shift, so that is stored first. It also keeps planning out of the task that applies a sync.
      await flush();
      const facts = selectReminderFacts(store.getState());
      if (!facts) {
        return;
      }
      const plan = planReminders(facts, clock.now());
      const fingerprint = JSON.stringify(plan);
      if (fingerprint !== scheduled) {
        scheduled = null;
        const channel = translatorFor(facts.language)('reminders.channel');
        await device.notifications.schedule(
          selectSlot(store.getState()),
          plan,
          channel,
        );
        scheduled = fingerprint;
      }
    }).catch(report);

  return {
    update,
    follow: () => watch(store, selectReminderFacts, update),
    clear: () =>
      serially(() => {
        scheduled = null;
        return device.notifications.clear(selectSlot(store.getState()));
      }),
  };
}

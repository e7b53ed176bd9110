import { createSelector } from '@reduxjs/toolkit';
import { translatorFor } from '../../i18n/i18n';
import { selectNotificationPermission } from '../../redux/selectors/alerts';
import { selectLastSyncedAt } from '../../redux/selectors/connection';
import { selectShownAttendanceByShift } from '../../redux/selectors/attendance';
import { selectLanguage } from '../../redux/selectors/preferences';
import {
  selectApplications,
  selectShiftsById,
} from '../../redux/selectors/records';
import { selectAgency } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store/store';
import { createTurns } from '../../utils/turns';
import type { Context } from '../context';
import { watch } from '../watch';
import { type Diary, planReminders } from './plan-reminders';

/** A cache that has yet to be filled says nothing about the reminders already set. */
const selectCanPlan = (state: RootState): boolean =>
  selectNotificationPermission(state) === 'granted' &&
  selectLastSyncedAt(state) !== null;

const selectDiary = createSelector(
  [
    selectCanPlan,
    selectAgency,
    selectApplications,
    selectShiftsById,
    selectShownAttendanceByShift,
    selectLanguage,
  ],
  (
    canPlan,
    agency,
    applications,
    shifts,
    attendance,
    language,
  ): Diary | null =>
    canPlan && agency
      ? { agency, applications, shifts, attendance, language }
      : null,
);

interface Reminders {
  /** Tells the phone the plan, unless it already has it. Never rejects. */
  update: () => Promise<void>;
  /** Updates on each change that matters. Answers with the way to stop. */
  follow: () => () => void;
  clear: () => Promise<void>;
}

export function createReminders({
  device,
  store,
  clock,
  report,
}: Context): Reminders {
  const inTurn = createTurns();
  let scheduled: string | null = null;

  const update = (): Promise<void> =>
    inTurn(async () => {
      const diary = selectDiary(store.getState());
      if (!diary) {
        return;
      }
      const plan = planReminders(diary, clock.now());
      const fingerprint = JSON.stringify(plan);
      if (fingerprint !== scheduled) {
        scheduled = null;
        const channel = translatorFor(diary.language)('reminders.channel');
        await device.notifications.schedule(plan, channel);
        scheduled = fingerprint;
      }
    }).catch(report);

  return {
    update,
    follow: () => watch(store, selectDiary, update),
    clear: () =>
      inTurn(() => {
        scheduled = null;
        return device.notifications.clear();
      }),
  };
}

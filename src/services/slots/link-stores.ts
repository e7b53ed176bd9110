import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import { agenciesChanged } from '../../redux/reducers/agencies';
import { phoneRead } from '../../redux/reducers/phone';
import { preferencesChanged } from '../../redux/reducers/preferences';
import { selectNotificationPermission } from '../../redux/selectors/alerts';
import { selectUnreadIds } from '../../redux/selectors/inbox';
import { selectUnsentCount } from '../../redux/selectors/outbox';
import {
  selectChosenLanguage,
  selectThemeChoice,
} from '../../redux/selectors/preferences';
import {
  selectApplications,
  selectShiftsById,
} from '../../redux/selectors/records';
import { selectAgency, selectProfile } from '../../redux/selectors/session';
import { byCallTime } from '../../redux/selectors/shifts';
import type { AppStore, RootState } from '../../redux/store/store';
import type { OtherAgency } from '../../redux/types/session';
import { watch } from '../watch';

/** Unlike the screens' own selectors, this does not sort every open shift of an agency that nobody is looking at. */
const selectBooked = createSelector(
  [selectApplications, selectShiftsById],
  (applications, shifts) =>
    applications
      .filter(({ status }) => status === 'booked')
      .flatMap(({ shiftId }) => shifts[shiftId] ?? [])
      .sort(byCallTime),
);

const selectAsOtherAgency = createSelector(
  [
    (state: RootState) => state.session,
    selectAgency,
    selectProfile,
    selectBooked,
    selectChosenLanguage,
    (state: RootState) => selectUnreadIds(state).length,
    selectUnsentCount,
  ],
  (
    { status, ended, unlockEnabled },
    agency,
    profile,
    booked,
    language,
    unread,
    unsent,
  ): OtherAgency | null => {
    const name = agency?.name ?? ended?.agencyName;
    if (!name) {
      return null;
    }
    return {
      name,
      standing: ended?.cause ?? (status === 'signed_in' ? status : 'locked'),
      slug: agency?.slug ?? null,
      email: profile?.email ?? null,
      locks: unlockEnabled,
      language,
      booked,
      unread,
      unsent,
    };
  },
);

/** Returns the functions that stop it. */
function keepInformed(from: AppStore, to: AppStore): (() => void)[] {
  function pass<Value>(
    select: (state: RootState) => Value,
    toAction: (value: Value) => UnknownAction,
  ): () => void {
    to.dispatch(toAction(select(from.getState())));
    return watch(from, select, value => to.dispatch(toAction(value)));
  }

  return [
    pass(selectAsOtherAgency, other => agenciesChanged({ other })),
    pass(selectThemeChoice, theme => preferencesChanged({ theme })),
    pass(
      state => state.preferences.notificationsAsked,
      notificationsAsked => preferencesChanged({ notificationsAsked }),
    ),
    pass(selectNotificationPermission, notificationPermission =>
      phoneRead({ notificationPermission }),
    ),
  ];
}

/** Tells each store of the other's agency, and keeps what belongs to the phone alike in both. Returns the functions that stop it. */
export function linkStores(first: AppStore, second: AppStore): (() => void)[] {
  return [...keepInformed(first, second), ...keepInformed(second, first)];
}

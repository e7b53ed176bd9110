import type { Agency, Profile } from '@callmark/contract';
import type { Biometry } from '../../device/vault';
import type { SessionStatus } from '../reducers/session';
import type { RootState } from '../store/store';
import type { EndedSession } from '../types/session';

export const selectSessionStatus = (state: RootState): SessionStatus =>
  state.session.status;

/** Like the profile, never null while signed in or locked. */
export const selectAgency = (state: RootState): Agency | null =>
  state.cache.agency;

export const selectAgencyHasContact = ({ cache }: RootState): boolean =>
  Boolean(cache.agency?.phone || cache.agency?.email);

export const selectProfile = (state: RootState): Profile | null =>
  state.cache.profile;

export const selectEndedSession = (state: RootState): EndedSession | null =>
  state.session.ended;

/** How this person signs in. Someone who has only single sign-on is told of no password. */
export const selectWayIn = (state: RootState): 'password' | 'sso' =>
  (selectProfile(state) ?? selectEndedSession(state))?.hasPassword === false
    ? 'sso'
    : 'password';

/** Null without a usable enrolment. */
export const selectBiometry = (state: RootState): Biometry | null =>
  state.session.biometry;

export const selectUnlockEnabled = (state: RootState): boolean =>
  state.session.unlockEnabled;

export const selectUnlockOffered = (state: RootState): boolean =>
  state.session.unlockOffered && state.session.biometry !== null;

export const selectUnlockNeedsPassword = (state: RootState): boolean =>
  state.session.needsPassword;

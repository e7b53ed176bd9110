import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Biometry } from '../../device/vault';
import type { EndedSession } from '../types/session';

export type SessionStatus =
  'starting' | 'signed_out' | 'not_invited' | 'closed' | 'locked' | 'signed_in';

interface SessionState {
  status: SessionStatus;
  /** The last session, if it ended without the person asking. */
  ended: EndedSession | null;
  biometry: Biometry | null;
  unlockEnabled: boolean;
  unlockOffered: boolean;
  /** The lock screen asks for the password instead of showing the biometric prompt. */
  needsPassword: boolean;
}

const initialState: SessionState = {
  status: 'starting',
  ended: null,
  biometry: null,
  unlockEnabled: false,
  unlockOffered: false,
  needsPassword: false,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened(state) {
      state.status = 'signed_in';
      state.ended = null;
      state.needsPassword = false;
    },
    sessionLocked(state) {
      state.status = 'locked';
    },
    sessionEnded: (state, { payload }: PayloadAction<EndedSession | null>) => ({
      ...initialState,
      status: 'signed_out' as const,
      ended: payload,
      biometry: state.biometry,
    }),
    signInShown(state) {
      state.status = 'signed_out';
    },
    foundNotInvited(state) {
      state.status = 'not_invited';
    },
    foundClosed(state) {
      state.status = 'closed';
    },
    biometryRead(state, { payload }: PayloadAction<Biometry | null>) {
      state.biometry = payload;
    },
    unlockSet(
      state,
      { payload }: PayloadAction<{ enabled: boolean; offered?: boolean }>,
    ) {
      state.unlockEnabled = payload.enabled;
      state.unlockOffered = payload.offered ?? false;
    },
    unlockFellBack(state) {
      state.needsPassword = state.status === 'locked';
    },
  },
});

export const sessionReducer = slice.reducer;
export const {
  sessionOpened,
  sessionLocked,
  sessionEnded,
  signInShown,
  foundClosed,
  foundNotInvited,
  biometryRead,
  unlockSet,
  unlockFellBack,
} = slice.actions;

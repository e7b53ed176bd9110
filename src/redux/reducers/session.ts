import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Biometry } from '../../device/vault';

export type SessionStatus =
  'starting' | 'signed_out' | 'not_invited' | 'locked' | 'signed_in';

interface SessionState {
  status: SessionStatus;
  /** The last session ended without the person asking. */
  expired: boolean;
  biometry: Biometry | null;
  unlockEnabled: boolean;
  unlockOffered: boolean;
  /** The lock screen asks for the password instead of showing the biometric prompt. */
  needsPassword: boolean;
}

const initialState: SessionState = {
  status: 'starting',
  expired: false,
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
      state.expired = false;
      state.needsPassword = false;
    },
    sessionLocked(state) {
      state.status = 'locked';
    },
    sessionEnded: (
      state,
      { payload }: PayloadAction<{ expired: boolean }>,
    ) => ({
      ...initialState,
      status: 'signed_out' as const,
      expired: payload.expired,
      biometry: state.biometry,
    }),
    sessionUnreadable(state) {
      state.status = 'signed_out';
    },
    foundNotInvited(state) {
      state.status = 'not_invited';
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
  sessionUnreadable,
  foundNotInvited,
  biometryRead,
  unlockSet,
  unlockFellBack,
} = slice.actions;

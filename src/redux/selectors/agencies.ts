import { overlaps, type Shift } from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { Slot } from '../../device/slots';
import type { RootState } from '../store/store';
import type { OtherAgency } from '../types/session';
import { selectProfile } from './session';

export const selectSlot = (state: RootState): Slot => state.agencies.slot;

export const selectIsShown = (state: RootState): boolean =>
  state.agencies.shown;

export const selectArrival = (
  state: RootState,
): RootState['agencies']['arrival'] => state.agencies.arrival;

/** A locked account under another email may be somebody else's, so nothing of it shows. */
export const selectOtherAgency = createSelector(
  [
    (state: RootState) => state.agencies.other,
    (state: RootState) => selectProfile(state)?.email,
  ],
  (other, email): OtherAgency | null =>
    other?.standing === 'locked' && other.email !== email
      ? {
          ...other,
          name: null,
          language: null,
          booked: [],
          unread: 0,
          unsent: 0,
        }
      : other,
);

/** The other slot has a session, locked or not. */
export const selectHasOtherAgency = ({ agencies }: RootState): boolean =>
  agencies.other?.standing === 'signed_in' ||
  agencies.other?.standing === 'locked';

/** The other agency's booking that overlaps a shift. */
export const selectClashElsewhere = (
  state: RootState,
  shift: Shift,
): Shift | undefined =>
  selectOtherAgency(state)?.booked.find(booked => overlaps(shift, booked));

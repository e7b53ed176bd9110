import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Slot } from '../../device/slots';
import type { OtherAgency } from '../types/session';

/** Each slot has a store of its own. This is where that store stands beside the other. */
interface AgenciesState {
  slot: Slot;
  shown: boolean;
  /** How the person came to this agency, until they have been told its name. */
  arrival: 'signedIn' | 'switched' | null;
  other: OtherAgency | null;
}

const initialState: AgenciesState = {
  slot: 'first',
  shown: true,
  arrival: null,
  other: null,
};

const slice = createSlice({
  name: 'agencies',
  initialState,
  reducers: {
    agenciesChanged(state, { payload }: PayloadAction<Partial<AgenciesState>>) {
      Object.assign(state, payload);
    },
  },
});

export const agenciesReducer = slice.reducer;
export const { agenciesChanged } = slice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Draft, formKey } from '../types/outbox';
import { sessionEnded } from './session';

const initialState: Record<string, Draft> = {};

const slice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsPut(state, { payload }: PayloadAction<Draft[]>) {
      for (const draft of payload) {
        state[formKey(draft)] = draft;
      }
    },
    draftRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const draftsReducer = slice.reducer;
export const { draftsPut, draftRemoved } = slice.actions;

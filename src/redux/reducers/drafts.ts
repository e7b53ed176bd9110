import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type AnyDraft, draftKey } from '../types/outbox';
import { sessionEnded } from './session';

const initialState: Record<string, AnyDraft> = {};

const slice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsPut(state, { payload }: PayloadAction<AnyDraft[]>) {
      for (const draft of payload) {
        state[draftKey(draft)] = draft;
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

import type { Language } from '@callmark/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemeChoice } from '../../themes/theme';
import type { Filters } from '../types/filters';
import { sessionEnded } from './session';

/** The language and the filters are the person's own. The rest belong to the phone, and outlive signing out. */
interface Preferences {
  theme: ThemeChoice;
  /** A choice that the person's profile does not have yet, or `system` for none. */
  language: Language | 'system';
  /** The short name last used for single sign-on. */
  agencySlug: string;
  /** The person has answered the app's question about notifications, either way. */
  notificationsAsked: boolean;
  filters: Filters;
}

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  agencySlug: '',
  notificationsAsked: false,
  filters: {},
};

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload: ended }) => {
      if (!ended) {
        state.filters = {};
      }
    }),
});

export const preferencesReducer = slice.reducer;
export const { preferencesChanged } = slice.actions;

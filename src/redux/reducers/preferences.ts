import type { Language } from '@callmark/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemeChoice } from '../../themes/theme';
import type { Filters } from '../types/filters';
import { sessionEnded } from './session';

export type LanguageChoice = 'system' | Language;

/** These belong to the phone, so they outlive signing out. */
interface Preferences {
  theme: ThemeChoice;
  language: LanguageChoice;
  /** The short name last used for single sign-on. */
  agencySlug: string;
  /** The person has answered the app's question about notifications, either way. */
  notificationsAsked: boolean;
  /** These alone are the person's own, and go when they sign out. */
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
    builder.addCase(sessionEnded, (state, { payload }) => {
      if (!payload.expired) {
        state.filters = {};
      }
    }),
});

export const preferencesReducer = slice.reducer;
export const { preferencesChanged } = slice.actions;

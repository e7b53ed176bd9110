import type { InboxNotification } from '@callmark/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded, sessionLocked } from './session';

/** `others` counts those that came with it. */
type Banner = { notification: InboxNotification; others: number } | null;

const slice = createSlice({
  name: 'banner',
  initialState: null as Banner,
  reducers: {
    bannerSet: (_, { payload }: PayloadAction<Banner>) => payload,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(sessionEnded, sessionLocked), () => null),
});

export const bannerReducer = slice.reducer;
export const { bannerSet } = slice.actions;

import type { Language } from '@callmark/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionState } from '../../device/permissions';

/** System settings, which can change whenever the app is in the background. */
interface PhoneState {
  language: Language;
  notificationPermission: PermissionState | null;
}

const initialState: PhoneState = {
  language: 'en',
  notificationPermission: null,
};

const slice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    phoneRead(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
    },
  },
});

export const phoneReducer = slice.reducer;
export const { phoneRead } = slice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

const initialState = {
  online: true,
  syncing: false,
  syncFailed: false,
  clockWrong: false,
};

const slice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    clockCompared(state, { payload: wrong }: PayloadAction<boolean>) {
      state.clockWrong = wrong;
    },
    syncBegan(state) {
      state.syncing = true;
    },
    syncEnded(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.syncing = false;
      state.syncFailed = payload.failed;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, ({ online }) => ({
      ...initialState,
      online,
    })),
});

export const connectionReducer = slice.reducer;
export const { onlineChanged, clockCompared, syncBegan, syncEnded } =
  slice.actions;

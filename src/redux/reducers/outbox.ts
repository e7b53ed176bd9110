import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry, OutboxStatus } from '../types/outbox';
import { sessionEnded } from './session';

/** This is not stored, so each launch resets an entry's count of failures. */
export interface Delivery {
  status: Exclude<OutboxStatus, 'refused'>;
  failures: number;
  /** From 0 to 1. */
  progress: number;
}

export const UNTRIED: Delivery = {
  status: 'waiting',
  failures: 0,
  progress: 0,
};

interface OutboxState {
  entries: Record<string, OutboxEntry>;
  deliveries: Record<string, Delivery>;
}

const initialState: OutboxState = { entries: {}, deliveries: {} };

const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesPut(state, { payload }: PayloadAction<OutboxEntry[]>) {
      for (const entry of payload) {
        state.entries[entry.id] = entry;
      }
    },
    entryRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.entries[id];
      delete state.deliveries[id];
    },
    deliveryChanged(
      { entries, deliveries },
      action: PayloadAction<Partial<Delivery> & { id: string }>,
    ) {
      const { id, ...changes } = action.payload;
      if (entries[id]) {
        deliveries[id] = { ...UNTRIED, ...deliveries[id], ...changes };
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const outboxReducer = slice.reducer;
export const { entriesPut, entryRemoved, deliveryChanged } = slice.actions;

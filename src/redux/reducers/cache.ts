import { LIST_NAMES, type Profile } from '@callmark/contract';
import {
  createSlice,
  original,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
  Account,
  AnyRecord,
  CacheState,
  Lists,
  OwnList,
  OwnRecord,
  PageResult,
  SyncResult,
} from '../types/cache';
import { afterPage, afterSync } from './apply-sync';
import { conformAgency, conformerOf, conformProfile } from './conform-records';
import { syncBegan } from './connection';
import { keepRead, newer } from './merge-records';
import { sessionEnded } from './session';

const initialState: CacheState = {
  ...(Object.fromEntries(LIST_NAMES.map(name => [name, {}])) as Lists),
  agency: null,
  profile: null,
  asOf: null,
  pendingPages: [],
  unconfirmed: {},
  lastSyncedAt: null,
  unsentReads: [],
  answered: {},
  deleted: {},
};

const slice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    accountOpened: (state, { payload }: PayloadAction<Account>) =>
      state.profile?.id === payload.profile.id
        ? state
        : {
            ...initialState,
            agency: conformAgency(payload.agency),
            profile: conformProfile(payload.profile),
          },

    // Reads the plain state: a draft of each of thousands of records is slow.
    synced: {
      prepare: prepareAutoBatched<SyncResult>(),
      reducer: (state, { payload }: PayloadAction<SyncResult>) =>
        state.profile?.id === payload.profile.id
          ? afterSync(original(state) ?? state, payload)
          : state,
    },

    pageSynced: {
      prepare: prepareAutoBatched<PageResult>(),
      reducer: (state, { payload }: PayloadAction<PageResult>) =>
        afterPage(original(state) ?? state, payload),
    },

    markRefused(state) {
      state.asOf = null;
      state.pendingPages = [];
    },

    profileAnswered(state, { payload }: PayloadAction<Profile>) {
      if (state.profile?.id === payload.id) {
        state.profile = newer(state.profile, conformProfile(payload));
        state.answered[payload.id] = true;
      }
    },

    recordAnswered(state, { payload }: PayloadAction<OwnRecord>) {
      const { id, talentId } = payload.record;
      if (talentId === state.profile?.id && !state.deleted[id]) {
        const list: Record<string, AnyRecord> = state[payload.list];
        const record = conformerOf(payload.list)(payload.record);
        list[id] = newer(list[id], keepRead(list[id], record));
        state.answered[id] = true;
      }
    },

    recordDeleted(state, action: PayloadAction<{ list: OwnList; id: string }>) {
      const { list, id } = action.payload;
      delete state[list][id];
      state.answered[id] = true;
      state.deleted[id] = true;
    },

    notificationsRead(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) {
        const notification = state.notifications[id];
        if (notification && !notification.read) {
          notification.read = true;
          state.unsentReads.push(id);
        }
      }
    },

    readsSent(state, { payload: ids }: PayloadAction<string[]>) {
      const sent = new Set(ids);
      state.unsentReads = state.unsentReads.filter(id => !sent.has(id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(syncBegan, state => {
        state.answered = {};
      })
      .addCase(sessionEnded, () => initialState),
});

export const cacheReducer = slice.reducer;
export const {
  accountOpened,
  synced,
  pageSynced,
  markRefused,
  profileAnswered,
  recordAnswered,
  recordDeleted,
  notificationsRead,
  readsSent,
} = slice.actions;

import {
  type Agency,
  LIST_NAMES,
  type ListName,
  type Profile,
} from '@callmark/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Account,
  AnyRecord,
  ById,
  Lists,
  OwnList,
  OwnRecord,
  SyncResult,
} from '../types/cache';
import { conformAgency, conformerOf, conformProfile } from './conform-records';
import { syncBegan } from './connection';
import {
  forgetEndedShifts,
  keepRead,
  mergeList,
  newer,
  replace,
} from './merge-records';
import { sessionEnded } from './session';

/** The phone's copy of the server's records, for one person. */
export interface CacheState extends Lists {
  agency: Agency | null;
  profile: Profile | null;
  /** The server's mark for what the lists already hold. */
  asOf: string | null;
  lastSyncedAt: number | null;
  /** Notifications read here, which the server has yet to hear of. */
  unsentReads: string[];
  /** Ids of the records that came in answer to a call, since the latest sync began. */
  answered: ById<true>;
  /** Ids that a late answer must not bring back. */
  deleted: ById<true>;
}

const initialState: CacheState = {
  ...(Object.fromEntries(LIST_NAMES.map(name => [name, {}])) as Lists),
  agency: null,
  profile: null,
  asOf: null,
  lastSyncedAt: null,
  unsentReads: [],
  answered: {},
  deleted: {},
};

function afterSync(cached: CacheState, result: SyncResult): CacheState {
  const { answered } = cached;
  const { whole } = result;
  const profile = conformProfile(result.profile);
  const deleted = { ...cached.deleted };
  const next = { ...cached, deleted };
  const lists: Record<ListName, ById<AnyRecord>> = next;
  for (const changes of result.changes) {
    const { list, removed } = changes;
    const items = changes.items.map(conformerOf(list));
    lists[list] = mergeList(
      cached[list],
      { list, items, removed },
      { whole, answered },
    );
    for (const id of removed) {
      deleted[id] = true;
    }
  }
  return {
    ...next,
    shifts: forgetEndedShifts(next, result.now),
    agency: replace(cached.agency, conformAgency(result.agency)),
    profile: (answered[profile.id] ? newer : replace)(cached.profile, profile),
    asOf: result.asOf,
    lastSyncedAt: result.now,
  };
}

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
    synced: (state, { payload }: PayloadAction<SyncResult>) =>
      state.profile?.id === payload.profile.id
        ? afterSync(original(state) ?? state, payload)
        : state,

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
  profileAnswered,
  recordAnswered,
  recordDeleted,
  notificationsRead,
  readsSent,
} = slice.actions;

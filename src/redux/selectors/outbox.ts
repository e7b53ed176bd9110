import { createSelector } from '@reduxjs/toolkit';
import { type Delivery, UNTRIED } from '../reducers/outbox';
import type { RootState } from '../store/store';
import {
  type DraftAnswers,
  type DraftId,
  draftKey,
  isClocking,
  type OutboxEntry,
  type OutboxStatus,
  type RecordDraft,
} from '../types/outbox';
import { selectIsOnline } from './connection';
import { createListSelector } from './list-selector';

/** In sending order: check-ins and check-outs first, then the oldest. */
export const selectOutbox = createSelector(
  [(state: RootState) => state.outbox.entries],
  (entries): readonly OutboxEntry[] =>
    Object.values(entries).sort(
      (a, b) =>
        Number(isClocking(b)) - Number(isClocking(a)) ||
        Date.parse(a.createdAt) - Date.parse(b.createdAt),
    ),
);

/** Everything that the server has not accepted, refused entries included. */
export const selectUnsentCount = (state: RootState): number =>
  selectOutbox(state).length;

export const selectOutboxEntry = (
  state: RootState,
  id: string,
): OutboxEntry | undefined => state.outbox.entries[id];

export const selectDelivery = (state: RootState, id: string): Delivery =>
  state.outbox.deliveries[id] ?? UNTRIED;

/** Null when no such entry waits. */
export function selectOutboxStatus(
  state: RootState,
  id: string,
): OutboxStatus | null {
  const entry = selectOutboxEntry(state, id);
  if (!entry) {
    return null;
  }
  if (entry.refusal) {
    return 'refused';
  }
  const { status } = selectDelivery(state, id);
  // An upload outlasts a loss of signal, but is going nowhere meanwhile.
  return status === 'sending' && !selectIsOnline(state) ? 'waiting' : status;
}

/** From 0 to 1. */
export const selectUploadProgress = (state: RootState, id: string): number =>
  selectDelivery(state, id).progress;

/** By `draftKey`. */
export const selectDrafts = (state: RootState): RootState['drafts'] =>
  state.drafts;

export const selectDraftAnswers = (
  state: RootState,
  of: DraftId,
): DraftAnswers | undefined => state.drafts[draftKey(of)]?.answers;

export const selectRecordDrafts = createListSelector(
  [selectDrafts],
  (drafts): RecordDraft[] =>
    Object.values(drafts).filter(draft => 'kind' in draft),
);

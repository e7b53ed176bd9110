import {
  addDays,
  type Day,
  dayOf,
  documentStatusOn,
  startOfDay,
  type TalentDocument,
  toMs,
  whyNotDeleteDocument,
  whyNotReplace,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import type { ById } from '../types/cache';
import { selectShownDocumentsById, type ShownDocument } from './pending';
import { selectQualificationChecks } from './records';
import { selectCommitments } from './shifts';

const GROUPS = ['attention', 'current', 'past'] as const;

/** A document as it stands on a given day, among the others and the person's bookings. */
export interface DocumentView {
  id: string;
  document: ShownDocument;
  standing: TalentDocument['status'] | 'replaced';
  group: (typeof GROUPS)[number];
  /** Of the uploads made to replace it, directly or in turn: the newest approved one, or else the newest. */
  successor: ShownDocument | undefined;
  /** It is valid, and its replacement waits for review. */
  renewing: boolean;
  /** It runs out soon or before a booked shift, and nothing has been done about it. */
  expiring: boolean;
}

const selectLastBookedDay = createSelector(
  [selectCommitments],
  ({ booked, zone }): Day | null => {
    const last = booked.reduce(
      (latest, { endTime }) => (endTime > latest ? endTime : latest),
      '',
    );
    return last ? dayOf(last, zone) : null;
  },
);

/** By the id of the document that was replaced. An upload that the server refused replaces nothing. */
function successorsOf(
  newestFirst: ShownDocument[],
  byId: ById<ShownDocument>,
): Map<string, ShownDocument> {
  const successors = new Map<string, ShownDocument>();
  for (const document of newestFirst.filter(({ entry }) => !entry?.refusal)) {
    let id = document.replacesId;
    // An earlier try at replacing the same document gives way to the later one.
    const later = id && successors.get(id);
    if (later && !successors.has(document.id)) {
      successors.set(document.id, later);
    }
    while (id && !successors.has(id)) {
      successors.set(id, document);
      id = byId[id]?.replacesId ?? null;
    }
  }
  return successors;
}

function outlasts(
  a: Pick<TalentDocument, 'expiresOn'>,
  b: Pick<TalentDocument, 'expiresOn'>,
): boolean {
  return (
    b.expiresOn !== null && (a.expiresOn === null || a.expiresOn > b.expiresOn)
  );
}

/**
 * A renewal, or another try at a rejected one, is often uploaded as a new document. It
 * proves the same thing or has the same name, and lasts longer or came after the rejected one.
 */
function renews(next: ShownDocument, old: ShownDocument): boolean {
  const same =
    next.qualificationId && old.qualificationId
      ? next.qualificationId === old.qualificationId
      : next.type === old.type &&
        next.label.toLowerCase() === old.label.toLowerCase();
  const retries = old.status === 'rejected' && next.createdAt > old.createdAt;
  return same && (retries || outlasts(next, old));
}

/** Whether the agency has it, and has yet to review it. */
export function isCorrectable(document: ShownDocument): boolean {
  return !document.entry && !whyNotDeleteDocument(document);
}

/** A correction takes the place of an unreviewed document, from the moment that it is saved. */
function withoutCorrected(byId: ById<ShownDocument>): ShownDocument[] {
  const all = Object.values(byId);
  const corrected = new Set(
    all.map(({ entry }) => entry && !entry.refusal && entry.replacesId),
  );
  return all.filter(each => !(corrected.has(each.id) && isCorrectable(each)));
}

function viewOf(
  document: ShownDocument,
  successor: ShownDocument | undefined,
  today: Day,
  lastBookedDay: Day | null,
): DocumentView {
  const status = documentStatusOn(document, today);
  const next = successor && documentStatusOn(successor, today);
  const valid = status === 'approved' || status === 'pending';
  const view = {
    id: document.id,
    document,
    successor,
    renewing: false,
    expiring: false,
  };
  if (next && (next === 'approved' || !valid)) {
    return { ...view, standing: 'replaced', group: 'past' };
  }
  if (next === 'pending') {
    return { ...view, standing: status, group: 'current', renewing: true };
  }
  if (document.entry) {
    return {
      ...view,
      standing: status,
      group: document.entry.refusal ? 'attention' : 'current',
    };
  }
  const replaceable = !whyNotReplace(document, today, lastBookedDay);
  return {
    ...view,
    standing: status,
    group: replaceable ? 'attention' : 'current',
    expiring: replaceable && valid,
  };
}

/** Those that need attention first, and the newest first within each group. */
export const selectDocumentViews = createSelector(
  [
    selectShownDocumentsById,
    selectQualificationChecks,
    selectLastBookedDay,
    (_state: RootState, today: Day) => today,
  ],
  (byId, checks, lastBookedDay, today): DocumentView[] => {
    const documents = withoutCorrected(byId).sort(
      (a, b) => toMs(b.createdAt) - toMs(a.createdAt),
    );
    const successors = successorsOf(documents, byId);
    const valid = documents.filter(
      each => documentStatusOn(each, today) === 'approved',
    );
    const approved = successorsOf(valid, byId);
    const views = documents.map((document): DocumentView => {
      const view = viewOf(
        document,
        approved.get(document.id) ?? successors.get(document.id),
        today,
        lastBookedDay,
      );
      if (document.entry || view.group !== 'attention') {
        return view;
      }
      const renewal = valid.find(next => renews(next, document));
      if (renewal) {
        return viewOf(document, renewal, today, lastBookedDay);
      }
      const renewalSeen = checks.some(
        check =>
          check.qualificationId === document.qualificationId &&
          outlasts(check, document) &&
          !(check.expiresOn && check.expiresOn < today),
      );
      return renewalSeen ? { ...view, group: 'past', expiring: false } : view;
    });
    return GROUPS.flatMap(group => views.filter(view => view.group === group));
  },
);

/** The first booked shift that ends after this day. */
export const selectFirstShiftAfter = createSelector(
  [selectCommitments, (_state: RootState, day: Day) => day],
  ({ booked, zone }, day) => {
    const midnight = startOfDay(addDays(day, 1), zone);
    return booked.find(({ endTime }) => toMs(endTime) > midnight);
  },
);

import type {
  Expense,
  FileType,
  FormResponse,
  TalentDocument,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import type { ById } from '../types/cache';
import {
  type DraftAnswers,
  type EntryOf,
  formKey,
  isCorrection,
  isKeptFile,
  type OutboxEntry,
  type OutboxKind,
} from '../types/outbox';
import { createListSelector } from './list-selector';
import { selectOutbox } from './outbox';
import {
  selectDocumentsById,
  selectExpensesById,
  selectFormResponses,
  selectFormsById,
} from './records';
import { selectProfile } from './session';

// The server's records together with what waits in the outbox, shaped as the
// records that it will become. `entry` is set only on those.

export type ShownExpense = Expense & { entry?: EntryOf<'expense'> };
export type ShownDocument = TalentDocument & { entry?: EntryOf<'document'> };
export type ShownFormResponse = Omit<FormResponse, 'answers'> & {
  answers: DraftAnswers;
  entry?: EntryOf<'form'>;
};

export const selectTalentId = (state: RootState): string =>
  selectProfile(state)?.id ?? '';

/** Keeps its identity while entries of other kinds come and go. */
export function entriesOf<Kind extends OutboxKind>(
  kind: Kind,
): (state: RootState) => EntryOf<Kind>[] {
  return createListSelector([selectOutbox], entries =>
    entries.filter((entry): entry is EntryOf<Kind> => entry.kind === kind),
  );
}

export function unreviewed(
  { id, createdAt }: OutboxEntry,
  talentId: string,
): Pick<
  Expense,
  'id' | 'talentId' | 'createdAt' | 'updatedAt' | 'reviewerNote' | 'reviewedAt'
> {
  return {
    id,
    talentId,
    createdAt,
    updatedAt: createdAt,
    reviewerNote: null,
    reviewedAt: null,
  };
}

function withPending<Shown, Entry extends OutboxEntry>(
  records: ById<Shown>,
  entries: Entry[],
  show: (entry: Entry) => Shown,
): ById<Shown> {
  const pending = entries
    .filter(
      entry => !records[entry.id] || (isCorrection(entry) && !entry.refusal),
    )
    .map(entry => [entry.id, show(entry)] as const);
  return pending.length > 0
    ? { ...records, ...Object.fromEntries(pending) }
    : records;
}

export const selectShownExpensesById = createSelector(
  [selectExpensesById, entriesOf('expense'), selectTalentId],
  (records, entries, talentId) =>
    withPending<ShownExpense, EntryOf<'expense'>>(records, entries, entry => ({
      ...unreviewed(entry, talentId),
      shiftId: entry.shiftId,
      category: entry.category,
      amount: entry.amount,
      currency: entry.currency,
      date: entry.date,
      note: entry.note,
      receiptKey: '',
      distance: entry.distance,
      editedAt: null,
      similarToId: null,
      replacesId: entry.replacesId,
      status: 'submitted',
      entry,
    })),
);

export const selectShownDocumentsById = createSelector(
  [selectDocumentsById, entriesOf('document'), selectTalentId],
  (records, entries, talentId) =>
    withPending<ShownDocument, EntryOf<'document'>>(
      records,
      entries,
      entry => ({
        ...unreviewed(entry, talentId),
        type: entry.type,
        label: entry.label,
        expiresOn: entry.expiresOn,
        replacesId: entry.replacesId,
        fileKey: '',
        qualificationId: entry.qualificationId,
        fileName: entry.fileName,
        mimeType: (isKeptFile(entry.file)
          ? entry.file
          : records[entry.replacesId ?? '']
        )?.mimeType as FileType,
        status: 'pending',
        entry,
      }),
    ),
);

/** By `formKey`. */
export const selectShownResponsesByForm = createSelector(
  [selectFormResponses, entriesOf('form'), selectFormsById, selectTalentId],
  (records, entries, forms, talentId): ById<ShownFormResponse> => {
    const pending = entries.map((entry): ShownFormResponse => ({
      ...unreviewed(entry, talentId),
      formId: entry.formId,
      shiftId: entry.shiftId,
      formName: forms[entry.formId]?.name ?? '',
      fields: forms[entry.formId]?.fields ?? [],
      answers: entry.answers,
      status: 'submitted',
      submittedAt: entry.createdAt,
      entry,
    }));
    return Object.fromEntries(
      [...pending, ...records].map(response => [formKey(response), response]),
    );
  },
);

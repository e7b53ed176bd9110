import {
  type Agency,
  type Attendance,
  type Expense,
  type FileType,
  type FormResponse,
  hoursBetween,
  judgePosition,
  type PositionVerdict,
  type Shift,
  type TalentDocument,
  venueOf,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import type { ById } from '../types/cache';
import {
  type DraftAnswers,
  type EntryOf,
  formKey,
  isCorrection,
  type OutboxEntry,
  type OutboxKind,
  positionOf,
} from '../types/outbox';
import { createListSelector } from './list-selector';
import { selectOutbox } from './outbox';
import {
  selectAttendance,
  selectDocumentsById,
  selectExpensesById,
  selectFormResponses,
  selectFormsById,
  selectShiftsById,
} from './records';
import { selectAgency, selectProfile } from './session';

// The server's records together with what waits in the outbox, shaped as the
// records that it will become. `entry` is set only on those.

export type ShownExpense = Expense & { entry?: EntryOf<'expense'> };
export type ShownDocument = TalentDocument & { entry?: EntryOf<'document'> };
export type ShownFormResponse = Omit<FormResponse, 'answers'> & {
  answers: DraftAnswers;
  entry?: EntryOf<'form'>;
};

const selectTalentId = (state: RootState): string =>
  selectProfile(state)?.id ?? '';

/** Keeps its identity while entries of other kinds come and go. */
function entriesOf<Kind extends OutboxKind>(
  kind: Kind,
): (state: RootState) => EntryOf<Kind>[] {
  return createListSelector([selectOutbox], entries =>
    entries.filter((entry): entry is EntryOf<Kind> => entry.kind === kind),
  );
}

function unreviewed(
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
        mimeType: entry.file.mimeType as FileType,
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

function judge(
  entry: EntryOf<'check_in' | 'check_out'>,
  shift: Shift | undefined,
  agency: Agency | null,
): PositionVerdict {
  return shift && agency
    ? judgePosition(positionOf(entry), venueOf(shift), agency)
    : { distanceM: null, flagReasons: [] };
}

function checkedIn(
  entry: EntryOf<'check_in'>,
  { distanceM, flagReasons }: PositionVerdict,
  talentId: string,
): Attendance {
  const { lat, lng, accuracyM } = positionOf(entry);
  return {
    ...unreviewed(entry, talentId),
    shiftId: entry.shiftId,
    checkInAt: entry.createdAt,
    checkInLat: lat,
    checkInLng: lng,
    checkInAccuracyM: accuracyM,
    checkInDistanceM: distanceM,
    checkInPhotoKey: '',
    checkInNote: entry.note,
    checkInReceivedAt: entry.createdAt,
    checkOutAt: null,
    checkOutLat: null,
    checkOutLng: null,
    checkOutAccuracyM: null,
    checkOutDistanceM: null,
    checkOutPhotoKey: null,
    checkOutNote: '',
    checkOutReceivedAt: null,
    flagged: flagReasons.length > 0,
    flagReasons,
    hours: null,
    reviewedHours: null,
    syncState: 'pending',
  };
}

function checkedOut(
  entry: EntryOf<'check_out'>,
  { distanceM }: PositionVerdict,
  record: Attendance,
): Attendance {
  const { lat, lng, accuracyM } = positionOf(entry);
  return {
    ...record,
    checkOutAt: entry.createdAt,
    checkOutLat: lat,
    checkOutLng: lng,
    checkOutAccuracyM: accuracyM,
    checkOutDistanceM: distanceM,
    checkOutNote: entry.note,
    hours: hoursBetween(record.checkInAt, entry.createdAt),
    syncState: 'pending',
  };
}

const selectAttendanceByShift = createSelector(
  [selectAttendance],
  (records): ById<Attendance> =>
    Object.fromEntries(records.map(each => [each.shiftId, each])),
);

/** By shift id. A refused check-in or check-out counts for nothing here. */
export const selectShownAttendanceByShift = createSelector(
  [
    selectAttendanceByShift,
    entriesOf('check_in'),
    entriesOf('check_out'),
    selectShiftsById,
    selectAgency,
    selectTalentId,
  ],
  (
    records,
    checkIns,
    checkOuts,
    shifts,
    agency,
    talentId,
  ): ById<Attendance> => {
    if (checkIns.length + checkOuts.length === 0) {
      return records;
    }
    const shown = { ...records };
    for (const entry of checkIns.filter(each => !each.refusal)) {
      const verdict = judge(entry, shifts[entry.shiftId], agency);
      shown[entry.shiftId] ??= checkedIn(entry, verdict, talentId);
    }
    for (const entry of checkOuts.filter(each => !each.refusal)) {
      const record = shown[entry.shiftId];
      if (record && !record.checkOutAt) {
        const verdict = judge(entry, shifts[entry.shiftId], agency);
        shown[entry.shiftId] = checkedOut(entry, verdict, record);
      }
    }
    return shown;
  },
);

import { createSelector } from '@reduxjs/toolkit';
import type { KeptFile } from '../../device/files';
import type { RootState } from '../store/store';
import { filesOf } from '../types/outbox';
import { createListSelector } from './list-selector';
import { selectOutbox } from './outbox';
import {
  selectAttendance,
  selectDocuments,
  selectExpenses,
  selectFormResponses,
} from './records';

const MAX_DOCUMENTS = 50;
const MAX_PHOTOS = 100;

interface Upload {
  key: string | null;
  at: string;
}

function newestKeys(uploads: Upload[]): string[] {
  return uploads
    .sort((a, b) => (a.at > b.at ? -1 : 1))
    .flatMap(({ key }) => key || []);
}

/** The approved ones first, since those are what is asked for at a gate. */
const selectDocumentKeys = createSelector([selectDocuments], documents =>
  [true, false]
    .flatMap(approved =>
      newestKeys(
        documents
          .filter(({ status }) => (status === 'approved') === approved)
          .map(({ fileKey, createdAt }) => ({ key: fileKey, at: createdAt })),
      ),
    )
    .slice(0, MAX_DOCUMENTS),
);

const selectPhotoKeysSince = createListSelector(
  [
    selectAttendance,
    selectExpenses,
    selectFormResponses,
    (_state: RootState, since: string) => since,
  ],
  (attendance, expenses, responses, since) =>
    newestKeys([
      ...attendance
        .filter(({ checkInAt }) => checkInAt >= since)
        .flatMap(({ checkInAt: at, checkInPhotoKey, checkOutPhotoKey }) =>
          [checkInPhotoKey, checkOutPhotoKey].map(key => ({ key, at })),
        ),
      ...expenses
        .filter(({ createdAt }) => createdAt >= since)
        .map(({ createdAt: at, receiptKey: key }) => ({ key, at })),
      ...responses
        .filter(({ submittedAt }) => submittedAt >= since)
        .flatMap(({ submittedAt: at, fields, answers }) =>
          fields
            .filter(
              ({ type, key }) =>
                type === 'photo' && Object.hasOwn(answers, key),
            )
            .map(({ key }) => ({ key: String(answers[key]), at })),
        ),
    ]).slice(0, MAX_PHOTOS),
);

/** The outbox's files that the server has taken, by the media key that it gave them. */
export const selectUploadedFiles = createSelector(
  [selectOutbox],
  (entries): ReadonlyMap<string, KeptFile> =>
    new Map(
      entries.flatMap(entry =>
        filesOf(entry).flatMap(file => {
          const key = entry.mediaKeys[file.name];
          return key ? [[key, file] as const] : [];
        }),
      ),
    ),
);

/** The media keys of what should open with no signal, the most needed first. */
export const selectOfflineKeysSince = createListSelector(
  [selectUploadedFiles, selectDocumentKeys, selectPhotoKeysSince],
  (uploaded, documents, photos) => [
    ...new Set([...uploaded.keys(), ...documents, ...photos]),
  ],
);

import {
  type Credentials,
  type Day,
  lastDayOf,
  missingQualifications,
  type Qualification,
  type QualificationStatus,
  qualificationStatusOn,
  type Shift,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { selectShownDocumentsById } from './pending';
import { selectQualificationChecks, selectQualifications } from './records';
import { selectAgency } from './session';

/** One of the agency's qualifications, and where the person stands with it. */
export interface QualificationView extends Qualification {
  status: QualificationStatus;
}

/** An upload that waits for a signal counts as pending. */
export const selectCredentials = createSelector(
  [selectShownDocumentsById, selectQualificationChecks],
  (byId, checks): Credentials => ({
    documents: Object.values(byId).filter(({ entry }) => !entry?.refusal),
    checks,
  }),
);

const selectQualificationsByName = createSelector([selectQualifications], all =>
  [...all].sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectQualificationViews = createSelector(
  [
    selectQualificationsByName,
    selectCredentials,
    (_state: RootState, today: Day) => today,
  ],
  (all, credentials, today): QualificationView[] =>
    all.map(each => ({
      ...each,
      status: qualificationStatusOn(each.id, credentials, today),
    })),
);

/** What these shifts need and the person lacks, each once, as it will stand at the first shift that lacks it. */
export const selectMissingFor = createSelector(
  [selectQualificationsByName, selectCredentials, selectAgency],
  (all, credentials, agency) =>
    (shifts: readonly Shift[]): QualificationView[] => {
      const zone = agency?.timezone ?? 'UTC';
      return all.flatMap(each => {
        const shift = shifts.find(
          one =>
            missingQualifications(one, [each], credentials, zone).length > 0,
        );
        return shift
          ? {
              ...each,
              status: qualificationStatusOn(
                each.id,
                credentials,
                lastDayOf(shift, zone),
              ),
            }
          : [];
      });
    },
);

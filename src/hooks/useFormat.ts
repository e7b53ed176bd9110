import { createFormat, type Format } from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import { selectLanguage } from '../redux/selectors/preferences';
import { selectAgency } from '../redux/selectors/session';
import { useAppSelector } from './useAppSelector';

const selectFormat = createSelector(
  [selectLanguage, selectAgency],
  (language, agency) =>
    createFormat(language, agency?.timezone ?? 'UTC', {
      namesOtherYears: true,
    }),
);

/** Dates, times and money, in the app's language and the agency's zone. */
export function useFormat(): Format {
  return useAppSelector(selectFormat);
}

import type { Language } from '@callmark/contract';
import type { ThemeChoice } from '../../themes/theme';
import type { RootState } from '../store/store';
import type { Filters } from '../types/filters';
import { selectOtherAgency } from './agencies';

export const selectThemeChoice = (state: RootState): ThemeChoice =>
  state.preferences.theme;

export const selectUnsentLanguage = ({
  preferences,
}: RootState): Language | null =>
  preferences.language === 'system' ? null : preferences.language;

/** What the person chose, or their agency chose for them. */
export function selectChosenLanguage(state: RootState): Language | null {
  const { profile } = state.cache;
  const stored = profile?.languageChosen ? profile : state.session.ended;
  return selectUnsentLanguage(state) ?? stored?.language ?? null;
}

export const selectLanguage = (state: RootState): Language =>
  selectChosenLanguage(state) ??
  selectOtherAgency(state)?.language ??
  state.phone.language;

export const selectAgencySlug = (state: RootState): string =>
  state.preferences.agencySlug;

export const selectFilters = (state: RootState): Filters =>
  state.preferences.filters;

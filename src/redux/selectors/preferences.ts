import type { Language } from '@callmark/contract';
import type { ThemeChoice } from '../../themes/theme';
import type { LanguageChoice } from '../reducers/preferences';
import type { RootState } from '../store/store';
import type { Filters } from '../types/filters';

export const selectThemeChoice = (state: RootState): ThemeChoice =>
  state.preferences.theme;

export const selectLanguageChoice = (state: RootState): LanguageChoice =>
  state.preferences.language;

export const selectLanguage = (state: RootState): Language =>
  state.preferences.language === 'system'
    ? state.phone.language
    : state.preferences.language;

export const selectAgencySlug = (state: RootState): string =>
  state.preferences.agencySlug;

export const selectFilters = (state: RootState): Filters =>
  state.preferences.filters;

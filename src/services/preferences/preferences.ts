import { type Language, LANGUAGES } from '@callmark/contract';
import { phoneRead } from '../../redux/reducers/phone';
import { preferencesChanged } from '../../redux/reducers/preferences';
import type { Filters } from '../../redux/types/filters';
import type { ThemeChoice } from '../../themes/theme';
import type { Context } from '../context';

export interface PreferenceSetters {
  setTheme: (theme: ThemeChoice) => void;
  /** It takes effect at once, and becomes the profile's when someone is signed in and online. */
  setLanguage: (language: Language) => void;
  setFilters: (filters: Filters) => void;
}

export function createPreferences({ store }: Context): PreferenceSetters {
  return {
    setTheme(theme) {
      store.dispatch(preferencesChanged({ theme }));
    },
    setLanguage(language) {
      store.dispatch(preferencesChanged({ language }));
    },
    setFilters(filters) {
      store.dispatch(preferencesChanged({ filters }));
    },
  };
}

function bestLanguage(tags: string[]): Language {
  const [best = 'en'] = tags.flatMap(tag =>
    LANGUAGES.filter(each => each === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return best;
}

export function readPhoneLanguage({ device, store }: Context): void {
  const language = bestLanguage(device.locale.languages());
  store.dispatch(phoneRead({ language }));
}

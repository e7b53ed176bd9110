import { type Language, LANGUAGES, memoize, WORDING } from '@callmark/contract';
import { createInstance } from 'i18next';
import { createContext, use } from 'react';
import { COMMON } from './common-texts';

interface Tree {
  [key: string]: string | Tree;
}

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? Stem
  : Key;

type KeyOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${KeyOf<Texts[Key]>}`;
}[keyof Texts & string];

type Translate<Texts> = (
  key: KeyOf<Texts & { common: typeof COMMON.en }>,
  values?: Record<string, unknown>,
) => string;

interface UseTexts<Texts> {
  (): Translate<Texts>;
  /** The same outside React. */
  in: (language: Language) => Translate<Texts>;
  texts: Record<Language, Texts>;
}

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function browserLanguage(): Language {
  return (
    navigator.languages.flatMap(tag =>
      LANGUAGES.filter(language => tag.startsWith(language)),
    )[0] ?? 'en'
  );
}

/**
 * Makes the `useT` hook of one `locale.ts`, so that a feature's words load with
 * its code. The sentences are i18next's, and every `t` also has `common.…`.
 */
export function defineTexts<Texts extends Tree>(texts: {
  en: Texts;
  es: NoInfer<Texts>;
}): UseTexts<Texts> {
  const translatorFor = memoize((language: Language) => {
    const instance = createInstance();
    void instance.init({
      lng: WORDING[language].locale,
      resources: {
        [language]: {
          translation: { ...texts[language], common: COMMON[language] },
        },
      },
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    return instance.t as Translate<Texts>;
  });
  function useTexts(): Translate<Texts> {
    return translatorFor(useLanguage());
  }
  return Object.assign(useTexts, { in: translatorFor, texts });
}

/** For code that needs only `common.…`. */
export const useCommonT = defineTexts({ en: {}, es: {} });

import { type Language, memoize } from '@callmark/contract';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** One instance a language, so that the store alone says which is in use. */
export const i18nFor = memoize((language: Language): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
});

export function translatorFor(language: Language): TFunction {
  return i18nFor(language).t;
}

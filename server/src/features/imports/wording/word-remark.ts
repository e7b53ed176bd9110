import { type Language, WORDING } from '@callmark/contract';
import type { Remark } from '../faults';
import { en } from './en';
import { es } from './es';

const SENTENCES: Record<Language, Record<Remark['code'], string>> = {
  en: { ...WORDING.en.refusals, ...WORDING.en.faults, ...en },
  es: { ...WORDING.es.refusals, ...WORDING.es.faults, ...es },
};

export function isCode(text: string): text is Remark['code'] {
  return Object.hasOwn(SENTENCES.en, text);
}

export function wordRemark(
  { code, values = {} }: Remark,
  language: Language,
): string {
  return SENTENCES[language][code]
    .replace(/\{(\w+)\}/g, (_, name: string) => {
      const value = values[name] ?? '';
      return typeof value === 'object'
        ? wordRemark(value, language)
        : String(value);
    })
    .trim();
}

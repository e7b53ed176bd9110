import { WORDING } from '@callmark/contract';
import { expect, it } from 'vitest';
import { en } from './locales/en';
import { es } from './locales/es';

/** Each sentence's path, with the values that it takes. */
function outline(tree: object, prefix = ''): string[] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key} ${value ? '' : 'empty '}${(value.match(/\{\w+\}/g) ?? []).sort()}`
      : outline(value, `${prefix}${key}.`),
  );
}

it('has every English sentence in Spanish, with the same values', () => {
  expect(outline(es).sort()).toEqual(outline(en).sort());
  expect(outline(WORDING.es).sort()).toEqual(outline(WORDING.en).sort());
});

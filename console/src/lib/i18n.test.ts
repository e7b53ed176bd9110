import { expect, it } from 'vitest';
import { outline } from '../../../test/outline';
import { COMMON } from './common-texts';

const LOCALES = import.meta.glob('../**/locale.ts', {
  eager: true,
  import: 'useT',
});

it.for([['common', { texts: COMMON }], ...Object.entries(LOCALES)])(
  '%s has every English sentence in Spanish, with the same values',
  ([, { texts }]) => {
    expect(outline(texts.es).sort()).toEqual(outline(texts.en).sort());
  },
);

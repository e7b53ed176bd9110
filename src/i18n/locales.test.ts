import { WORDING } from '@callmark/contract';
import { expect, it } from 'vitest';
import { outline } from '../../test/outline';
import { en } from './locales/en';
import { es } from './locales/es';

it('has every English sentence in Spanish, with the same values', () => {
  expect(outline(es).sort()).toEqual(outline(en).sort());
  expect(outline(WORDING.es).sort()).toEqual(outline(WORDING.en).sort());
});

import { WORDING } from '@callmark/contract';
import { expect, it } from 'vitest';
import { outline } from '../../test/outline';
import { en } from './locales/en';
import { es } from './locales/es';

it('has every English sentence in Spanish, with the same values', () => {
  expect(outline(es).sort()).toEqual(outline(en).sort());
  expect(outline(WORDING.es).sort()).toEqual(outline(WORDING.en).sort());
});

it('uses "claim" only as a verb, since the record is an expense', () => {
  const sentences = JSON.stringify([en, WORDING.en]).match(/:"[^"]*"/g)!;
  const noun = /\bclaims\b|(\b(a|the|this|your|new|first)|}}) claim\b|claim"/i;
  expect(sentences.filter(sentence => noun.test(sentence))).toEqual([]);
});

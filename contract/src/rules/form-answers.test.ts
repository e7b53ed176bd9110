import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readAnswers } from './form-answers';

const TYPES = ['text', 'number', 'boolean', 'choice', 'photo'];

const field = (type, more = {}) => ({
  key: 'a',
  label: 'A',
  type,
  options: ['Bar', 'Hall'],
  required: true,
  ...more,
});

it.for([
  ['boolean', false, false],
  ['number', 0, 0],
  ['number', ' 12,5 ', 12.5],
  ['text', ' Fine ', 'Fine'],
  ['choice', 'Hall', 'Hall'],
  ['photo', 'key.jpg', 'key.jpg'],
])('takes a %s of %j', ([type, given, stored]) => {
  expect(readAnswers([field(type)], { a: given, stray: 1 })).toEqual({
    answers: { a: stored },
    faults: {},
  });
});

it.for([
  ['text', ' \n', 'required'],
  ['boolean', null, 'required'],
  ['photo', undefined, 'photo_required'],
  ['text', 5, 'not_text'],
  ['number', 'a dozen', 'not_a_number'],
  ['number', true, 'not_a_number'],
  ['boolean', 'false', 'not_yes_or_no'],
  ['choice', 'Roof', 'not_an_option'],
])('refuses a %s of %j as %s', ([type, given, fault]) => {
  expect(readAnswers([field(type)], { a: given })).toEqual({
    answers: {},
    faults: { a: fault },
  });
});

it('leaves out optional blanks, even under a key that every object inherits', () => {
  const fields = ['a', 'constructor'].map(key =>
    field('number', { key, required: false }),
  );

  expect(readAnswers(fields, { a: '' })).toEqual({ answers: {}, faults: {} });
});

it('accepts on the server whatever it accepted on the phone', () => {
  const fields = TYPES.map(type => field(type, { key: type, required: false }));
  const answer = fc.oneof(
    fc.string(),
    fc.double(),
    fc.boolean(),
    fc.constantFrom(' Bar', '1,5', NaN, Infinity, null),
  );
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...TYPES), answer), draft => {
      const sent = JSON.parse(
        JSON.stringify(readAnswers(fields, draft).answers),
      );
      expect(readAnswers(fields, sent)).toEqual({ answers: sent, faults: {} });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

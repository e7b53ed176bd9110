import { expect, it } from 'vitest';
import { newShiftSchema } from '../schemas/shift';
import {
  faultSentence,
  faultsOf,
  LANGUAGES,
  WORDING,
  wordRefusal,
} from './languages';

function blanksOf(wording: object): unknown {
  return Object.fromEntries(
    Object.entries(wording).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? value.match(/\{\w+\}/g)?.sort()
        : blanksOf(value),
    ]),
  );
}

it.each(LANGUAGES.filter(language => language !== 'en'))(
  'leaves the same blanks in %s as in English',
  language => {
    expect(blanksOf(WORDING[language])).toStrictEqual(blanksOf(WORDING.en));
  },
);

it('gives a cause its own sentence under the code that it shares', () => {
  expect(wordRefusal('shift_full', 'en')).toEqual({
    code: 'shift_not_open',
    cause: 'shift_full',
    reason: 'This shift is full.',
  });
});

it('words the first fault of each field', () => {
  const { error } = newShiftSchema.safeParse({ title: ' ', callTime: 'soon' });
  expect(wordRefusal('invalid', 'es', faultsOf(error!)).fields).toMatchObject({
    title: 'Este dato es obligatorio.',
    callTime: 'Escribe una fecha y hora ISO 8601 con su desfase.',
  });
});

it.each(['Too small', 'constructor'])(
  'passes on the message "%s", which names no fault',
  message => {
    expect(faultSentence(message, 'es')).toBe(message);
  },
);

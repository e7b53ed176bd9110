import type { Cause } from '../refusals';
import type { Answer, Answers, FormField } from '../schemas/form';
import type { Fault } from '../wording/en';
import type { Language } from '../wording/languages';
import { type Reading, readNumber } from './typed-numbers';

function readAnswer(
  field: FormField,
  given: Answer,
  language?: Language,
): Reading<Answer> {
  const text = typeof given === 'string' ? given.trim() : null;
  switch (field.type) {
    case 'text':
      return text === null ? { fault: 'not_text' } : { value: text };
    case 'number':
      return Number.isFinite(given)
        ? { value: given }
        : readNumber(String(given), language);
    case 'boolean':
      return typeof given === 'boolean'
        ? { value: given }
        : { fault: 'not_yes_or_no' };
    case 'choice':
      return text !== null && field.options.includes(text)
        ? { value: text }
        : { fault: 'not_an_option' };
    case 'photo':
      return text === null ? { fault: 'photo_required' } : { value: text };
  }
}

export interface AnswersReading {
  answers: Answers;
  /** By field key, in the form's order. Empty when the form may be submitted. */
  faults: Record<string, Fault>;
}

/** `false` and `0` are answers; blank text is not. Keys that the form lacks are left out. */
export function readAnswers(
  fields: readonly FormField[],
  given: Readonly<Record<string, Answer | null | undefined>>,
  language?: Language,
): AnswersReading {
  const reading: AnswersReading = { answers: {}, faults: {} };
  for (const field of fields) {
    const answer = Object.hasOwn(given, field.key) ? given[field.key] : null;
    if (answer === null || answer === undefined || !String(answer).trim()) {
      if (field.required) {
        reading.faults[field.key] =
          field.type === 'photo' ? 'photo_required' : 'required';
      }
      continue;
    }
    const { value, fault } = readAnswer(field, answer, language);
    if (fault) {
      reading.faults[field.key] = fault;
    } else {
      reading.answers[field.key] = value;
    }
  }
  return reading;
}

export function whyNotFillForm(
  formId: string,
  shift: { booked: boolean; formIds: readonly string[] },
): Cause | null {
  if (!shift.booked) {
    return 'not_booked';
  }
  return shift.formIds.includes(formId) ? null : 'form_not_on_shift';
}

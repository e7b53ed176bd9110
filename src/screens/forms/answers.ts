import {
  faultsOf,
  type FormField,
  type Language,
  newFormResponseSchema,
  readAnswers,
} from '@callmark/contract';
import { type DraftAnswers, isKeptFile } from '../../redux/types/outbox';

export type DraftAnswer = DraftAnswers[string];

/** An agency may key a field `constructor`. */
export function answerTo(
  { key }: FormField,
  answers: DraftAnswers,
): DraftAnswer {
  return Object.hasOwn(answers, key) ? answers[key] : null;
}

export function isAnswered(answer: DraftAnswer): boolean {
  return typeof answer === 'string'
    ? answer.trim() !== ''
    : (answer ?? null) !== null;
}

function fits(field: FormField, answer: DraftAnswer): boolean {
  switch (field.type) {
    case 'text':
    case 'number':
      return typeof answer === 'string';
    case 'boolean':
      return typeof answer === 'boolean';
    case 'choice':
      return field.options.some(option => option === answer);
    case 'photo':
      return isKeptFile(answer);
  }
}

/**
 * One answer or null for each field, without what an edit of the form has made
 * meaningless. A draft is saved in this shape, so one that differs from it predates an edit.
 */
export function fitAnswers(
  fields: readonly FormField[],
  saved: DraftAnswers,
): DraftAnswers {
  return Object.fromEntries(
    fields.map(field => {
      const answer = answerTo(field, saved);
      return [field.key, fits(field, answer) ? answer : null];
    }),
  );
}

/** What the server would refuse, by field key. */
export function answerFaults(
  fields: readonly FormField[],
  answers: DraftAnswers,
  language: Language,
): Map<string, string> {
  const given = Object.fromEntries(
    Object.entries(answers).map(([key, answer]) => [
      key,
      isKeptFile(answer) ? answer.name : (answer ?? null),
    ]),
  );
  const { error } = newFormResponseSchema.shape.answers.safeParse(given);
  return new Map([
    ...Object.entries(error ? faultsOf(error) : {}),
    ...Object.entries(readAnswers(fields, given, language).faults),
  ]);
}

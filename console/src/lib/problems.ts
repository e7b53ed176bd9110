import { faultSentence, faultsOf, type Language } from '@callmark/contract';
import type * as z from 'zod';
import { refusalOf } from '../api';
import { useCommonT, useLanguage } from './i18n';
import { readClock } from './typed-time';

/** A function that gives any failed call one sentence for the reader. */
export function useProblem(): (error: unknown) => string {
  const t = useCommonT();
  return error =>
    (refusalOf(error) && (error as Error).message) || t('common.unreachable');
}

/** Words the checks to which the contract gives no fault of its own. */
function wordIssue(issue: z.core.$ZodRawIssue, language: Language): string {
  const t = useCommonT.in(language);
  if ((issue.input ?? '') === '') {
    return 'required';
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'array'
        ? 'required'
        : t('common.faults.atLeast', { limit: issue.minimum });
    case 'too_big':
      return t(
        issue.origin === 'array'
          ? 'common.faults.tooMany'
          : 'common.faults.atMost',
        { limit: issue.maximum },
      );
    default:
      return t('common.faults.invalid');
  }
}

/** A function that checks a value as the server will, giving a sentence for each faulty field by its dotted path. */
export function useFaults(): (
  schema: z.ZodType | undefined,
  value: unknown,
) => Record<string, string> {
  const language = useLanguage();
  return (schema, value) => {
    const error = schema?.safeParse(value, {
      error: issue => wordIssue(issue, language),
    }).error;
    return Object.fromEntries(
      Object.entries(error ? faultsOf(error) : {}).map(([path, fault]) => [
        path,
        faultSentence(fault, language),
      ]),
    );
  };
}

/** A function that says why a typed time gave no instant. */
export function useTimeFault(): (
  typed: string,
  instant: string | null,
) => string | null {
  const t = useCommonT();
  return (typed, instant) =>
    instant
      ? null
      : t(`common.faults.${readClock(typed) ? 'skippedTime' : 'notATime'}`);
}

import type * as z from 'zod';
import { type Cause, codeOf, type RefusalBody } from '../refusals';
import { en, type Fault, type Wording } from './en';
import { es } from './es';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const WORDING: Record<Language, Wording> = { en, es };

/** By dotted path: a `Fault`, or zod's own message where a schema names none. */
export type FieldFaults = Record<string, Fault | (string & {})>;

function isFault(message: string): message is Fault {
  return Object.hasOwn(en.faults, message);
}

export function faultSentence(message: string, language: Language): string {
  return isFault(message) ? WORDING[language].faults[message] : message;
}

/** The first fault of each field. */
export function faultsOf(error: z.ZodError): FieldFaults {
  return Object.fromEntries(
    error.issues.map(issue => [issue.path.join('.'), issue.message]).reverse(),
  );
}

export function wordRefusal(
  cause: Cause,
  language: Language,
  faults?: FieldFaults,
): RefusalBody {
  return {
    code: codeOf(cause),
    cause,
    reason: WORDING[language].refusals[cause],
    fields:
      faults &&
      Object.fromEntries(
        Object.entries(faults).map(([path, fault]) => [
          path,
          faultSentence(fault, language),
        ]),
      ),
  };
}

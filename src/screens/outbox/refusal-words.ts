import type { RefusalBody } from '@callmark/contract';

/** The reason, and then each thing that was wrong, once. */
export function refusalWords({ reason, fields }: RefusalBody): string {
  // "This is required" means nothing away from its question.
  const faults = Object.entries(fields ?? {})
    .filter(([path]) => !path.startsWith('answers.'))
    .map(([, sentence]) => sentence);
  return [reason, ...new Set(faults)].join(' ');
}

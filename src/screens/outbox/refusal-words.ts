import type { RefusalBody } from '@callmark/contract';

/** The reason, and then each thing that was wrong, once. */
export function refusalWords({ reason, fields }: RefusalBody): string {
  return [reason, ...new Set(Object.values(fields ?? {}))].join(' ');
}

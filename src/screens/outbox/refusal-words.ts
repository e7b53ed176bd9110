import type { StoredRefusal } from '../../redux/types/outbox';

/** The reason, and then each thing that was wrong, once. */
export function refusalWords({ reason, fields }: StoredRefusal): string {
  // "This is required" and "Add a photo" mean nothing away from their fields.
  const faults = Object.entries(fields ?? {})
    .filter(([path]) => !/^(answers\.|photoKey$)/.test(path))
    .map(([, sentence]) => sentence);
  return [reason, ...new Set(faults)].join(' ');
}

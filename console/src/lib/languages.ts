import type { Language } from '@callmark/contract';

/** Each in its own words, so that anyone can find theirs. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

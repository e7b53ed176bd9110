import type { Profile } from '@callmark/contract';
import { createContext, use } from 'react';

export const PersonContext = createContext<Profile | null>(null);

/** Whose record is open, for its sections and the drawers over it. */
export function usePerson(): Profile {
  const person = use(PersonContext);
  if (!person) {
    throw new Error('Only a person’s page has a person.');
  }
  return person;
}

/** A phone holds an account with each of two agencies. More tokens would not fit behind one biometric prompt. */
export const SLOTS = ['first', 'second'] as const;
export type Slot = (typeof SLOTS)[number];

export function otherThan(slot: Slot): Slot {
  return slot === 'first' ? 'second' : 'first';
}

import type { CrewStanding } from '@callmark/contract';

const ARRIVED: unknown[] = [
  'checked_in',
  'checked_out',
] satisfies CrewStanding[];
const EXPECTED: unknown[] = [
  'booked',
  'confirmed',
  'new_terms',
  'asks_to_drop_out',
] satisfies CrewStanding[];

interface Placed {
  standing: CrewStanding | null;
}

export function hasArrived({ standing }: Placed): boolean {
  return ARRIVED.includes(standing);
}

export function isBooked(person: Placed): boolean {
  return hasArrived(person) || EXPECTED.includes(person.standing);
}

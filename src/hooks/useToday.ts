import { type Day, dayOf } from '@callmark/contract';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** By the agency's calendar. */
export function useToday(): Day {
  return dayOf(useNow(), useFormat().zone);
}

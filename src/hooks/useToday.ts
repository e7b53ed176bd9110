import { type Day, dayOf } from '@callmark/contract';
import { useFormat } from './useFormat';
import { useSelectorNow } from './useNow';

/** By the agency's calendar. Its caller is drawn again at midnight, not on every tick. */
export function useToday(): Day {
  const { zone } = useFormat();
  return useSelectorNow((_state, now) => dayOf(now, zone));
}

import { addDays, type Day, weekdayOf } from '@callmark/contract';
import { inDays } from './actors';

export function fridayAfter(day: Day): Day {
  return addDays(day, 7 - ((weekdayOf(day) + 2) % 7));
}

/** Five to eleven days ago. The sample's pay runs end the day before. */
export function firstUnpaidMonday(): Day {
  return addDays(inDays(-6), 1 - weekdayOf(inDays(-6)));
}

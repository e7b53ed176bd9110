import { addDays, dayOf, type Shift } from '@callmark/contract';
import { byCallTime, shiftsByDate } from '../../../redux/selectors/shifts';
import { startsIn } from '../../../utils/agency-days';
import { forEachInSteps, type Steps } from '../../../utils/steps';
import { EVENT_DAYS } from './rows';

interface Listing {
  /** By call time. They include the later days of each event that begins in time. */
  shifts: Shift[];
  /** The midnight at which the list stops for now, unless it is whole. */
  until?: string;
}

/** The soonest days that hold `count` wanted shifts. An agency may have thousands more, which are not judged yet. */
export function* listSoonest(
  all: readonly Shift[],
  isWanted: (shift: Shift) => boolean,
  count: number,
  zone: string,
): Steps<Listing> {
  let shifts: Shift[] = [];
  let until: string | undefined;
  for (const [date, onDate] of shiftsByDate(all)) {
    let candidates = onDate;
    if (until && date > until) {
      if (date > addDays(until.slice(0, 10), EVENT_DAYS)) {
        break;
      }
      const begun = new Set(shifts.map(({ eventId }) => eventId));
      candidates = onDate.filter(
        ({ eventId }) => eventId && begun.has(eventId),
      );
    }
    const wanted: Shift[] = [];
    yield* forEachInSteps(candidates, shift => {
      if (isWanted(shift)) {
        wanted.push(shift);
      }
    });
    shifts = shifts.concat(wanted.sort(byCallTime));
    const last = shifts[count - 1];
    until ??= last && startsIn(zone)(addDays(dayOf(last.callTime, zone), 1));
  }
  return { shifts, until };
}

import { empty } from './areas/empty';
import { events, newcomer } from './areas/events';
import { pay } from './areas/pay';
import { calendar, unfinished } from './areas/planning';
import { profile } from './areas/profile';
import { shifts } from './areas/shifts';
import { signingIn } from './areas/signing-in';
import { trouble } from './areas/trouble';
import { twoAgencies } from './areas/two-agencies';
import type { Tour } from './steps';

/** Every screen, sheet and main state of the app. */
export const TOURS: Record<string, Tour> = {
  shifts,
  calendar,
  events,
  newcomer,
  pay,
  profile,
  trouble,
  unfinished,
  empty,
  'signing-in': signingIn,
  'two-agencies': twoAgencies,
};

import { atTheDoor } from './areas/at-the-door';
import { empty } from './areas/empty';
import { events, newcomer } from './areas/events';
import { outcomes } from './areas/outcomes';
import { pay } from './areas/pay';
import { calendar, unfinished } from './areas/planning';
import { profile } from './areas/profile';
import { shifts } from './areas/shifts';
import { signingIn, signOnOnly } from './areas/signing-in';
import { trouble } from './areas/trouble';
import { clash, twoAgencies } from './areas/two-agencies';
import type { Tour } from './steps';

/** Every screen, sheet and main state of the app. */
export const TOURS: Record<string, Tour> = {
  shifts,
  'at-the-door': atTheDoor,
  outcomes,
  calendar,
  events,
  newcomer,
  pay,
  profile,
  trouble,
  unfinished,
  empty,
  'signing-in': signingIn,
  'sign-on-only': signOnOnly,
  'two-agencies': twoAgencies,
  clash,
};

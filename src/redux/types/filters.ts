import type { Day } from '@callmark/contract';

/** Agency days, both included. A shift counts on the day of its call time. */
export interface Days {
  from?: Day;
  to?: Day;
}

/** What the person has narrowed the open shifts to. */
export interface Filters extends Days {
  /** In place of `from` and `to`, so that the days move on at midnight. */
  preset?: 'today' | 'tomorrow' | 'weekend' | 'week';
  role?: string;
  suitsMe?: boolean;
}

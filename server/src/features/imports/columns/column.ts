import type { ImportColumn } from '@callmark/contract';

export interface Column extends ImportColumn {
  index: number;
  /** Among the columns for one field, the lowest is read. */
  rank: number;
}

export const IGNORE = 'ignore';
export const CHOSEN = -2;
export const REMEMBERED = -1;
export const OWN_NAME = 0;

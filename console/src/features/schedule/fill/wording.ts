import { type Fill, HOUR_MS, toMs, type WeekCell } from '@callmark/contract';
import { useFormat } from '../../../lib/format';
import type { Tone } from '../../../theme/colors';
import { useT } from './locale';

/** This near its call time, a shift with free spots is short. */
const SOON_MS = 48 * HOUR_MS;

export type Waiting = Pick<WeekCell, 'status' | 'applicants' | 'dropOuts'>;

interface Wording {
  state: (fill: Fill) => { tone: Tone; words: string };
  /** 3/5 */
  count: (fill: Pick<Fill, 'status' | 'filled' | 'spots'>) => string;
  applicants: (waiting: Waiting) => string | false;
  dropOuts: (waiting: Waiting) => string | false;
}

export function useFillWording(): Wording {
  const t = useT();
  const { number } = useFormat();
  return {
    state({ status, toFill: count, neededBy }) {
      if (status !== 'open') {
        return {
          tone: status === 'full' ? 'accent' : 'muted',
          words: t(status),
        };
      }
      return neededBy && toMs(neededBy) - Date.now() < SOON_MS
        ? { tone: 'danger', words: t('short', { count }) }
        : { tone: 'warning', words: t('open', { count }) };
    },
    count: ({ status, filled, spots }) =>
      status === 'cancelled' ? '' : `${number(filled)}/${number(spots)}`,
    applicants: ({ status, applicants: count }) =>
      count > 0 && t(status === 'open' ? 'applied' : 'waiting', { count }),
    dropOuts: ({ dropOuts: count }) => count > 0 && t('dropOuts', { count }),
  };
}

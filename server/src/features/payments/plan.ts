import { createHash } from 'node:crypto';
import { type Day, groupBy, type PayRun } from '@callmark/contract';
import type { Outstanding } from './outstanding';

export type SkipCode = PayRun['skipped'][number]['code'];

interface Reach {
  periodStart: Day;
  includeEarlier: boolean;
}

/** What a run does with all that is outstanding. Its preview shows the same plan. */
interface Plan {
  /** By person. */
  due: Map<string, Outstanding[]>;
  skipped: { item: Outstanding; code: SkipCode }[];
}

export function isEarlier(
  { paidBy, date }: Outstanding,
  { periodStart }: Reach,
): boolean {
  return paidBy === 'period' && date < periodStart;
}

export function planRun(
  outstanding: readonly Outstanding[],
  reach: Reach,
): Plan {
  const skipped: Plan['skipped'] = [];
  const payable: Outstanding[] = [];
  for (const item of outstanding) {
    const isLeft = isEarlier(item, reach) && !reach.includeEarlier;
    const code = item.hold ?? (isLeft ? 'earlier_period' : null);
    if (code) {
      skipped.push({ item, code });
    } else {
      payable.push(item);
    }
  }
  const people = [...groupBy(payable, ({ talentId }) => talentId)].filter(
    ([, items]) => items.some(({ paidBy }) => paidBy !== 'anyway'),
  );
  return { due: new Map(people), skipped };
}

/** Two plans share a digest only if they pay the same amounts for the same things. */
export function digestOf({ due }: Plan): string {
  const entries = [...due.values()]
    .flat()
    .map(
      item =>
        `${item.timesheetId ?? item.expenseId ?? item.adjustmentIds[0]} ${item.amount}`,
    );
  return createHash('sha256').update(entries.sort().join()).digest('hex');
}

import type { Shift } from '@callmark/contract';
import { eachInSlices, indexInSlices } from '../../../platform/slices';
import type { Draft } from './drafts';
import { everyLookOf } from './keys';

/** What may tell apart two shifts that look the same: as a row gives it, and as a shift has it. */
type Trait = [(draft: Draft) => unknown, (shift: Shift) => unknown];

const CANCELLED: Trait = [
  ({ values }) => Boolean(values.status),
  ({ status }) => status === 'cancelled',
];
const DETAILS: Trait[] = [
  [({ payRate }) => payRate, ({ payRate }) => payRate],
  [({ values }) => values.spots, ({ spots }) => spots],
  [({ values }) => values.breakMin, ({ breakMin }) => breakMin],
  [({ values }) => values.brief, ({ brief }) => brief || undefined],
  [({ values }) => values.reference, ({ reference }) => reference ?? undefined],
  [({ values }) => values.event, ({ eventName }) => eventName ?? undefined],
];

/** Thousands of shifts may look the same, so a row is compared with only this many. */
const COMPARED = 20;

/** Takes from the pile the free shift that the row describes best. */
function takeClosest(
  draft: Draft,
  pile: Shift[],
  taken: ReadonlySet<Shift>,
): Shift | undefined {
  const free: Shift[] = [];
  while (free.length < COMPARED && pile.length > 0) {
    free.push(...pile.splice(-1).filter(shift => !taken.has(shift)));
  }
  const scores = free.map(
    shift =>
      DETAILS.filter(([ofRow, ofShift]) => ofRow(draft) === ofShift(shift))
        .length,
  );
  const [best] = free.splice(scores.indexOf(Math.max(...scores)), 1);
  pile.push(...free.reverse());
  return best;
}

/**
 * Gives each draft a stored shift with the looks that it seeks, and answers with those taken. Drafts
 * that agree with one in every detail choose first, so that a changed row cannot take an unchanged one's shift.
 */
export async function pairAlike(
  seekers: readonly { draft: Draft; looks: string }[],
  stored: readonly Shift[],
): Promise<Set<Shift>> {
  const taken = new Set<Shift>();
  const inFile = DETAILS.filter(([ofRow]) =>
    seekers.some(({ draft }) => ofRow(draft) !== undefined),
  );

  for (const traits of [[CANCELLED, ...inFile], [CANCELLED], []]) {
    const unpaired = seekers.filter(({ draft }) => !draft.stored);
    const sought = await indexInSlices(unpaired, ({ looks }) => looks);
    const piles = await indexInSlices(
      sought.size > 0 ? stored.toReversed() : [],
      shift =>
        (taken.has(shift) ? [] : everyLookOf(shift))
          .filter(looks => sought.has(looks))
          .map(
            looks =>
              looks +
              JSON.stringify(traits.map(([, ofShift]) => ofShift(shift))),
          ),
    );
    await eachInSlices(unpaired, ({ draft, looks }) => {
      const key = looks + JSON.stringify(traits.map(([ofRow]) => ofRow(draft)));
      draft.stored = takeClosest(draft, piles.get(key) ?? [], taken);
      if (draft.stored) {
        taken.add(draft.stored);
      }
    });
  }
  return taken;
}

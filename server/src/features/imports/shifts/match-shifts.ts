import type { Shift } from '@callmark/contract';
import type { Database } from '../../../platform/db/database';
import { eachInSlices, mapInSlices } from '../../../platform/slices';
import type { Run } from '../job';
import { faultAt } from '../rows';
import { type Draft, likenessOf } from './drafts';
import { everyLookOf, importedId, looksOf } from './keys';
import { findShifts } from './stored-shifts';
import type { Venues } from './venues';

/** A draft with everything that it may be found by. */
interface Keyed {
  draft: Draft;
  likeness: string;
  address?: string;
  reference?: string;
  id?: string;
}

async function indexBy<Item>(
  items: readonly Item[],
  keysOf: (item: Item) => string[] | string | undefined,
): Promise<Map<string | undefined, Item[]>> {
  const index = new Map<string | undefined, Item[]>();
  await eachInSlices(items, item => {
    for (const key of [keysOf(item)].flat()) {
      if (key && !index.get(key)?.push(item)) {
        index.set(key, [item]);
      }
    }
  });
  return index;
}

/** Of shifts that look the same, the one that the row describes best. */
function closest(
  { values, payRate }: Draft,
  shifts: Shift[],
): Shift | undefined {
  const score = (shift: Shift): number =>
    8 * Number((shift.status === 'cancelled') === Boolean(values.status)) +
    Number(shift.payRate === payRate) +
    Number(shift.spots === values.spots) +
    Number(shift.breakMin === values.breakMin) +
    Number(shift.brief === (values.brief ?? '')) +
    Number(shift.reference === (values.reference ?? null)) +
    Number(shift.eventName === (values.event ?? null));
  return shifts.sort((a, b) => score(b) - score(a))[0];
}

/** Reports new shifts that the file has twice, and references that it gives to two shifts. */
async function reportTwins(
  run: Run,
  keyed: readonly Keyed[],
  hasCrews: boolean,
): Promise<void> {
  // With a row for each person, equal rows are one shift already, and the rest differ in their terms.
  const suspects = hasCrews ? keyed.filter(each => each.reference) : keyed;
  const twins = await indexBy(suspects, ({ reference, id }) =>
    reference ? `ref ${reference}` : id,
  );
  await eachInSlices(twins.values(), group => {
    const first = group.find(({ draft }) => draft.stored) ?? group[0];
    for (const { draft, reference } of group) {
      if (first && draft !== first.draft && !draft.stored) {
        faultAt(run, draft.source, reference ? ['reference'] : [], {
          code: reference ? 'same_reference' : 'same_shift',
          values: { row: first.draft.source.row },
        });
      }
    }
  });
}

/**
 * Sets each draft's `stored`, and answers with an id for each new one. Each shift is found by one draft
 * at most: first by looking the same, then by its reference, then by having been imported from that row.
 */
export async function matchShifts(
  tx: Database,
  run: Run,
  drafts: readonly Draft[],
  venues: Venues,
  hasCrews: boolean,
): Promise<Map<Draft, string>> {
  const agencyId = run.caller.agency.id;
  const keys = {
    ids: new Set<string>(),
    references: new Set<string>(),
    callTimes: new Set<string>(),
  };
  const keyed = await mapInSlices(drafts, (draft): Keyed => {
    const { title, values, venue, span } = draft;
    const address = venue && (venues.find(venue)?.address ?? venue.address);
    const id = importedId(agencyId, draft, address);
    if (id) {
      keys.ids.add(id);
    }
    if (values.reference) {
      keys.references.add(values.reference);
    }
    if (span) {
      keys.callTimes.add(span.callTime);
    }
    return {
      draft,
      id,
      address: venue?.address && address,
      reference: values.reference?.toLowerCase(),
      likeness: likenessOf({
        title,
        role: values.role,
        venueName: venue?.key,
        ...span,
      }),
    };
  });

  const stored = await findShifts(tx, agencyId, keys);
  const byId = await indexBy(stored, ({ id }) => id);
  const byReference = await indexBy(stored, ({ reference }) =>
    reference?.toLowerCase(),
  );
  const taken = new Set<Shift>();

  /** A row with a reference takes a shift that has none only if no shift has that reference. */
  const wantedBy = ({ reference }: Keyed): string | undefined =>
    reference && (byReference.has(reference) ? reference : '');
  const soughtBy = (each: Keyed): string =>
    looksOf(each.likeness, each.address, wantedBy(each));
  const seekers = stored.length > 0 ? keyed : [];
  const sought = await indexBy(seekers, soughtBy);
  const alike = await indexBy(stored, shift =>
    everyLookOf(shift).filter(looks => sought.has(looks)),
  );

  function freeFor(each: Keyed, shifts: Shift[] = []): Shift[] {
    const reference = wantedBy(each);
    return shifts.filter(
      shift =>
        !taken.has(shift) &&
        (!each.reference ||
          (shift.reference?.toLowerCase() ?? '') === reference),
    );
  }

  const byLooks = (each: Keyed): Shift | undefined =>
    closest(each.draft, freeFor(each, alike.get(soughtBy(each))));

  // Copying a shift copies its reference, so several may have it.
  function byItsReference(each: Keyed): Shift | undefined {
    const free = freeFor(each, byReference.get(each.reference));
    const live = free.filter(({ status }) => status !== 'cancelled');
    if (live.length > 1) {
      faultAt(run, each.draft.source, ['reference'], {
        code: 'ambiguous_reference',
        values: { count: live.length },
      });
    }
    return live[0] ?? free[0];
  }

  const byItsRow = (each: Keyed): Shift | undefined =>
    freeFor(each, byId.get(each.id))[0];

  for (const find of [byLooks, byItsReference, byItsRow]) {
    await eachInSlices(seekers, each => {
      each.draft.stored ??= find(each);
      if (each.draft.stored) {
        taken.add(each.draft.stored);
      }
    });
  }
  const wanted = keyed.filter(({ draft }) => !draft.values.status);
  await reportTwins(run, wanted, hasCrews);

  const ids = new Map<Draft, string>();
  await eachInSlices(wanted, ({ draft, id }) => {
    if (id && !draft.stored && !byId.has(id) && keys.ids.delete(id)) {
      ids.set(draft, id);
    }
  });
  return ids;
}

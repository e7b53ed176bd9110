import { memoize, type Shift } from '@callmark/contract';
import type { Database } from '../../../platform/db/database';
import {
  eachInSlices,
  indexInSlices,
  mapInSlices,
} from '../../../platform/slices';
import type { Run } from '../job';
import { faultAt } from '../rows';
import { type Draft, likenessOf } from './drafts';
import { importedId, looksOf } from './keys';
import { pairAlike } from './pair-alike';
import { findShifts } from './stored-shifts';
import type { Venues } from './venues';

/** A draft with everything that it may be found by. */
interface Keyed {
  draft: Draft;
  address?: string;
  reference?: string;
  id?: string;
}

/** Reports new shifts that the file has twice, and references that it gives to two shifts. */
async function reportTwins(
  run: Run,
  keyed: readonly Keyed[],
  hasCrews: boolean,
): Promise<void> {
  // With a row for each person, equal rows are one shift already, and the rest differ in their terms.
  const suspects = hasCrews ? keyed.filter(each => each.reference) : keyed;
  const twins = await indexInSlices(suspects, ({ reference, id }) =>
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
    const { values, venue, span } = draft;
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
    };
  });

  const stored = await findShifts(tx, agencyId, keys);
  const byId = await indexInSlices(stored, ({ id }) => id);
  const byReference = await indexInSlices(stored, ({ reference }) =>
    reference?.toLowerCase(),
  );

  /** A row with a reference takes a shift that has none only if no shift has that reference. */
  const wantedBy = ({ reference }: Keyed): string | undefined =>
    reference && (byReference.has(reference) ? reference : '');
  const seekers = stored.length > 0 ? keyed : [];
  const taken = await pairAlike(
    await mapInSlices(seekers, each => {
      const { draft, address } = each;
      const { title, values, venue, span } = draft;
      const likeness = likenessOf({
        title,
        role: values.role,
        venueName: venue?.key,
        ...span,
      });
      return { draft, looks: looksOf(likeness, address, wantedBy(each)) };
    }),
    stored,
  );

  // Copying a shift copies its reference, so several may have it. Each list ends with its first.
  const freeWith = memoize((reference: string | undefined) => {
    const free = (byReference.get(reference) ?? [])
      .filter(shift => !taken.has(shift))
      .reverse();
    return {
      live: free.filter(({ status }) => status !== 'cancelled'),
      cancelled: free.filter(({ status }) => status === 'cancelled'),
    };
  });

  function byItsReference({ draft, reference }: Keyed): Shift | undefined {
    if (!byReference.has(reference)) {
      return undefined;
    }
    const { live, cancelled } = freeWith(reference);
    if (live.length > 1) {
      faultAt(run, draft.source, ['reference'], {
        code: 'ambiguous_reference',
        values: { count: live.length },
      });
    }
    return live.pop() ?? cancelled.pop();
  }

  const byItsRow = (each: Keyed): Shift | undefined =>
    byId
      .get(each.id)
      ?.find(
        shift =>
          !taken.has(shift) &&
          (!each.reference ||
            (shift.reference?.toLowerCase() ?? '') === wantedBy(each)),
      );

  for (const find of [byItsReference, byItsRow]) {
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

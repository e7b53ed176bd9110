import {
  createFormat,
  DAY_MS,
  dayOf,
  startOfDay,
  toIso,
  toMs,
} from '@callmark/contract';
import { sql } from 'drizzle-orm';
import type { Database } from '../../../platform/db/database';
import { eachInSlices } from '../../../platform/slices';
import { shifts } from '../../shifts/tables';
import type { Run } from '../job';
import type { PlannedShift } from './plan-shift';

type Nearby = {
  id: string;
  title: string;
  role: string;
  venueName: string;
  callMs: number;
};

const REACH_DAYS = 7;
/** Each new shift is compared with every one that is kept. */
const KEPT_A_KEY = 20;
/** The same day first, then a day either side, and so on. */
const OFFSETS = Array.from(
  { length: 2 * REACH_DAYS + 1 },
  (_, index) => Math.ceil(index / 2) * (index % 2 ? -1 : 1),
);

/** A shift may have moved in time at its venue, or to another venue at its time. */
function keysOf(
  { title, role, venueName, callMs }: Omit<Nearby, 'id'>,
  offsets: number[],
): string[] {
  const job = `${title}\0${role}\0`.toLowerCase();
  const day = Math.floor(callMs / DAY_MS);
  const venue = venueName.toLowerCase();
  return [
    ...offsets.map(offset => `${job}${venue}\0${day + offset}`),
    job + callMs,
  ];
}

/** The days that the file covers, and a week more each way if it has been imported before. */
function periodOf(
  plans: readonly PlannedShift[],
  zone: string,
): [string, string] {
  const calls = plans.map(
    ({ changes, draft }) => changes.callTime ?? draft.stored?.callTime ?? '',
  );
  const reach = plans.some(({ draft }) => draft.stored)
    ? REACH_DAYS * DAY_MS
    : 0;
  const dayStart = (instant: string): number =>
    startOfDay(dayOf(instant, zone), zone);
  return [
    toIso(dayStart(calls.reduce((a, b) => (a < b ? a : b))) - reach),
    toIso(dayStart(calls.reduce((a, b) => (a > b ? a : b))) + DAY_MS + reach),
  ];
}

/** Warns of each new shift that resembles a stored one which the file no longer has. */
export async function warnOfMoves(
  tx: Database,
  { caller: { agency }, language, findings }: Run,
  plans: readonly PlannedShift[],
): Promise<void> {
  const fresh = plans.filter(({ outcome }) => outcome === 'added');
  if (fresh.length === 0) {
    return;
  }
  const [from, before] = periodOf(plans, agency.timezone);
  // A shift with a reference of its own is no row's earlier self, if every row has one too.
  const allHaveReferences = fresh.every(({ changes }) => changes.reference);
  const { rows } = await tx.execute<Nearby>(sql`
    select ${shifts.id}, ${shifts.title}, ${shifts.role}, ${shifts.venueName} as "venueName",
      (extract(epoch from ${shifts.callTime}) * 1000)::float8 as "callMs"
    from ${shifts}
    where ${shifts.agencyId} = ${agency.id} and not ${shifts.cancelled} and ${shifts.endTime} > now()
      and ${shifts.callTime} >= ${from} and ${shifts.callTime} < ${before}
      and (${shifts.reference} is null or not ${allHaveReferences})`);

  const taken = new Set(plans.map(({ draft }) => draft.stored?.id));
  const byKey = new Map<string, Nearby[]>();
  await eachInSlices(rows, shift => {
    for (const key of taken.has(shift.id) ? [] : keysOf(shift, [0])) {
      const others = byKey.get(key) ?? [];
      if (others.length < KEPT_A_KEY) {
        byKey.set(key, [...others, shift]);
      }
    }
  });

  const format = createFormat(language, agency.timezone);
  await eachInSlices(byKey.size > 0 ? fresh : [], ({ changes, place }) => {
    const { title = '', role = '', venueName = '', callTime = '' } = changes;
    const callMs = toMs(callTime);
    const [earlier] = keysOf({ title, role, venueName, callMs }, OFFSETS)
      .flatMap(key => byKey.get(key) ?? [])
      .filter(({ id }) => !taken.has(id))
      .sort(
        (a, b) => Math.abs(a.callMs - callMs) - Math.abs(b.callMs - callMs),
      );
    if (earlier) {
      taken.add(earlier.id);
      const when = `${format.date(earlier.callMs, 'dated')}, ${format.time(earlier.callMs)}`;
      findings.warn(
        { code: 'looks_moved', values: { title, role, when } },
        place,
      );
    }
  });
}

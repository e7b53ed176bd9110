import {
  type BookingPolicy,
  type Cause,
  clashOf,
  type Shift,
  whyClosed,
} from '@callmark/contract';
import type { Placement } from '../shifts/placements';
import {
  type CandidateFacts,
  candidateFor,
  loadCandidates,
} from './candidates';
import { type LockedRoster, shiftIn } from './locked-roster';
import { NO_OVERRIDE, type Override, overrideNeeded } from './overrides';

export interface BookingRequest extends Placement {
  /** Books in spite of any failed checks. */
  override?: { reason: string };
  /** The shift may have ended, as for someone who walked in. */
  walkIn?: boolean;
}

export interface Verdict<Request> {
  request: Request;
  /** Why the person cannot be booked. */
  cause: Cause | null;
  /** What an override has to set aside, where nothing else stood in the way. */
  needed: Override;
}

/** What `loadCandidates` read, with the shifts and the time. */
interface BookingFacts {
  people: ReadonlyMap<string, CandidateFacts>;
  policy: BookingPolicy;
  now: number;
  shiftOf: (id: string) => Shift;
}

function whyNoSpot(shift: Shift, now: number, walkIn = false): Cause | null {
  const closed = whyClosed(shift, now);
  if (closed && !(walkIn && closed === 'shift_ended')) {
    return closed;
  }
  return shift.filled < shift.spots ? null : 'shift_full';
}

/**
 * The one decision behind every booking, whichever way it came in. It writes
 * nothing. Judged `in_turn`, each request that passes takes its spot and its
 * hours from those that follow.
 */
export function judgeBookings<Request extends BookingRequest>(
  { people, policy, now, shiftOf }: BookingFacts,
  requests: readonly Request[],
  judged: 'in_turn' | 'each_alone',
): Verdict<Request>[] {
  const filling = new Map<string, Shift>();

  return requests.map(request => {
    const { talentId, shiftId, walkIn, override } = request;
    const shift = filling.get(shiftId) ?? shiftOf(shiftId);
    const person = people.get(talentId);
    if (!person?.hasAccess) {
      const cause = person ? 'talent_inactive' : 'not_found';
      return { request, cause, needed: NO_OVERRIDE };
    }
    const candidate = candidateFor(person, shift);
    const cause = person.booked.some(({ id }) => id === shiftId)
      ? 'already_booked'
      : (whyNoSpot(shift, now, walkIn) ??
        clashOf(shift, { ...candidate, zone: policy.timezone }));
    if (cause) {
      return { request, cause, needed: NO_OVERRIDE };
    }
    const needed = overrideNeeded(shift, candidate, policy);
    const [firstFailed] = needed.overriddenChecks ?? [];
    if (firstFailed && !override) {
      return { request, cause: firstFailed, needed };
    }
    if (judged === 'in_turn') {
      person.booked.push(shift);
      filling.set(shiftId, { ...shift, filled: shift.filled + 1 });
    }
    return { request, cause: null, needed };
  });
}

/** `judgeBookings` on facts that the roster's locks keep true. */
export async function decideBookings<Request extends BookingRequest>(
  roster: LockedRoster,
  requests: readonly Request[],
  judged: 'in_turn' | 'each_alone',
): Promise<Verdict<Request>[]> {
  if (requests.length === 0) {
    return [];
  }
  const shiftOf = (id: string): Shift => shiftIn(roster, id);
  const facts = await loadCandidates(
    roster.tx,
    roster.caller.agency,
    requests.map(({ talentId }) => talentId),
    [...new Set(requests.map(({ shiftId }) => shiftOf(shiftId)))],
  );
  return judgeBookings(
    { ...facts, now: roster.now, shiftOf },
    requests,
    judged,
  );
}

import { randomUUID } from 'node:crypto';
import {
  type agencyEndpoints,
  type BodyOf,
  type Cause,
  LIMITS,
  type NewShift,
  type Shift,
} from '@callmark/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { derivedId } from '../../platform/db/derived-id';
import { jsonArray } from '../../platform/db/json';
import { inScope } from '../../platform/db/scope';
import type { BulkOutcome } from '../../platform/http/bulk';
import { refuseField, refuseIf } from '../../platform/refusal';
import { bookPeople } from '../applications/book';
import { decideBookings } from '../applications/booking-decision';
import { type LockedRoster } from '../applications/locked-roster';
import { lockApplications } from '../applications/records';
import { changeRoster } from '../applications/roster';
import { applications, IS_BOOKED } from '../applications/tables';
import { addEvent } from '../events/events';
import { events } from '../events/tables';
import { addShifts } from '../publishing/add-shifts';
import { isAnyPlacement, keyOf, type Placement } from '../shifts/placements';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { FULL_NAME } from '../talent/records';
import { talent } from '../talent/tables';
import { copyOf } from './copy-of';

type CopyRequest = BodyOf<typeof agencyEndpoints.copyShifts>;
type Refused = Placement & { cause: Cause };

interface Copy {
  shift: NewShift & { id: string };
  crew: Placement[];
}

/** Those who are booked, or were until the whole shift was cancelled. */
const CREW = jsonArray(
  applications.talentId,
  sql`from ${applications} where ${applications.shiftId} = ${shifts.id} and (${IS_BOOKED}
    or ${applications.bookedAt} is not null and ${applications.cancelledAt} = ${shifts.cancelledAt})
    order by ${applications.bookedAt}`,
);

/** In order of call time within each repeat. A shift that was ended early is copied as it was planned. */
async function planCopies(
  tx: Database,
  caller: AgencyCaller,
  { ids, times, daysLater, withCrew, eventName }: CopyRequest,
  callId: string,
): Promise<Copy[]> {
  const sources = await tx
    .select({
      record: shiftJson,
      plannedEnd: shifts.plannedEndTime,
      crew: CREW,
    })
    .from(shifts)
    .where(and(isAnyId(shifts.id, ids), inScope(shifts, caller)))
    .orderBy(shifts.callTime, shifts.id);
  refuseIf(sources.length < ids.length ? 'not_found' : null);
  const bookings = withCrew ? sources.flatMap(({ crew }) => crew).length : 0;
  const tooMany =
    ids.length * times > LIMITS.shiftsAtOnce ||
    bookings * times > LIMITS.bulkItems;
  refuseField('times', tooMany ? 'too_many_copies' : null);

  return Array.from({ length: times }, (_, index) => index + 1).flatMap(
    repeat =>
      sources.map(({ record, plannedEnd, crew }) => {
        const isRenamed = eventName && record.title === record.eventName;
        const source = {
          ...record,
          title: isRenamed ? eventName : record.title,
          endTime: plannedEnd ?? record.endTime,
        };
        const copy = copyOf(source, repeat * daysLater, caller.agency.timezone);
        const id = derivedId(callId, record.id, repeat);
        return {
          shift: { ...copy, id },
          crew: withCrew
            ? crew.map(talentId => ({ talentId, shiftId: id }))
            : [],
        };
      }),
  );
}

/** The client, if all these shifts are for the same one. */
async function sharedClient(
  tx: Database,
  ids: readonly string[],
): Promise<string | null | undefined> {
  const [first, second] = await tx
    .selectDistinct({ client: events.client })
    .from(shifts)
    .leftJoin(events, eq(events.id, shifts.eventId))
    .where(isAnyId(shifts.id, ids));
  return second ? null : first?.client;
}

/** For a repeated call: why those of the crew whom it left out cannot be booked. */
async function stillRefused(
  roster: LockedRoster,
  crew: readonly Placement[],
): Promise<Refused[]> {
  const made = await lockApplications(
    roster.tx,
    isAnyPlacement(applications, crew),
  );
  const placed = new Set(made.map(keyOf));
  const left = crew.filter(
    each => roster.shifts.has(each.shiftId) && !placed.has(keyOf(each)),
  );
  const verdicts = await decideBookings(roster, left, 'each_alone');
  return verdicts.flatMap(({ request, cause }) =>
    cause ? [{ ...request, cause }] : [],
  );
}

export async function copyShifts(
  tx: Database,
  caller: AgencyCaller,
  request: CopyRequest,
): Promise<BulkOutcome<Shift, { name: string; shiftId: string }>> {
  const callId = derivedId(caller.agency.id, request.id ?? randomUUID());
  // A repeat that arrives while the first call runs waits here, and then finds its copies.
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${callId}, 0))`,
  );
  const copies = await planCopies(tx, caller, request, callId);
  const shiftIds = copies.map(({ shift }) => shift.id);
  const isCopy = and(isAnyId(shifts.id, shiftIds), inScope(shifts, caller));
  const repeated = (await tx.$count(shifts, isCopy)) > 0;
  if (!repeated) {
    const { eventName: name } = request;
    const event = name
      ? await addEvent(tx, caller, {
          name,
          client: await sharedClient(tx, request.ids),
        })
      : undefined;
    await addShifts(
      tx,
      caller,
      copies.map(({ shift }) => ({
        ...shift,
        eventId: event?.id ?? shift.eventId,
      })),
    );
  }

  const crew = copies.flatMap(copy => copy.crew);
  const refused = await changeRoster(tx, caller, crew, async roster =>
    repeated
      ? stillRefused(roster, crew)
      : (await bookPeople(roster, crew)).refused,
  );
  const rows = await tx
    .select({ record: shiftJson })
    .from(shifts)
    .where(isCopy)
    .orderBy(shifts.callTime, shifts.id);
  const people = await tx
    .select({ id: talent.id, name: FULL_NAME })
    .from(talent)
    .where(
      isAnyId(
        talent.id,
        refused.map(({ talentId }) => talentId),
      ),
    );
  const names = new Map(people.map(({ id, name }) => [id, name]));
  return {
    items: rows.map(({ record }) => record),
    skipped: refused.map(({ talentId, shiftId, cause }) => ({
      id: talentId,
      name: names.get(talentId) ?? '',
      shiftId,
      cause,
    })),
  };
}

import { randomUUID } from 'node:crypto';
import type { AgencyEvent, Shift } from '@callmark/contract';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../../platform/db/database';
import { eachInSlices } from '../../../platform/slices';
import { events } from '../../events/tables';
import { folded } from '../cells/text';
import type { Run } from '../job';
import { hasField } from '../rows';
import type { ShiftValues } from './readers';

export type NamedEvent = Pick<
  AgencyEvent,
  'id' | 'name' | 'client' | 'reference'
> & {
  isNew?: boolean;
};

interface EventRow {
  values: ShiftValues;
  stored?: Shift;
}

/** A client or an event's reference needs an event to hold it, which the title then names. */
function eventNameOf({ values, stored }: EventRow): string | undefined {
  const { event, title, client, eventReference } = values;
  const detail = client ?? eventReference;
  return event ?? (detail && (stored?.eventName ?? title ?? detail));
}

const ANY = null;
const NONE = '';

type Details = Omit<NamedEvent, 'id'>;
type Spelling = (detail: string | null) => (string | null)[];

/** A client or reference agrees with the same one, and with none on either side. */
const asListed: Spelling = detail => [folded(detail ?? NONE), ANY];
const asSought: Spelling = detail => (detail ? [folded(detail), NONE] : [ANY]);

function keysOf(
  { name, client, reference }: Details,
  spell: Spelling,
): string[] {
  return spell(client).flatMap(ofClient =>
    spell(reference).map(ofReference =>
      JSON.stringify([folded(name), ofClient, ofReference]),
    ),
  );
}

/**
 * A function that gives a row's event: its shift's own if it has that name, or else the
 * latest of that name whose client and reference agree best, or else a new one.
 */
export async function loadEvents(
  tx: Database,
  run: Run,
  rows: readonly EventRow[],
): Promise<(row: EventRow) => NamedEvent | undefined> {
  if (!hasField(run, 'event', 'client', 'eventReference')) {
    return () => undefined;
  }
  const byId = new Map<unknown, NamedEvent>();
  const byKey = new Map<string, Set<NamedEvent>>();
  function list(event: NamedEvent): NamedEvent {
    for (const key of keysOf(event, asListed)) {
      byKey.set(key, (byKey.get(key) ?? new Set<NamedEvent>()).add(event));
    }
    return event;
  }

  /** A new event takes each detail from the first of its rows that has it. */
  function complete(
    event: NamedEvent,
    { client, reference }: Details,
  ): NamedEvent {
    const learns = (client && !event.client) || (reference && !event.reference);
    if (!event.isNew || !learns) {
      return event;
    }
    keysOf(event, asListed).forEach(key => byKey.get(key)?.delete(event));
    event.client ??= client;
    event.reference ??= reference;
    return list(event);
  }

  const stored = await tx
    .select({
      id: events.id,
      name: events.name,
      client: events.client,
      reference: events.reference,
    })
    .from(events)
    .where(eq(events.agencyId, run.caller.agency.id))
    .orderBy(desc(events.createdAt));
  stored.forEach(event => byId.set(event.id, event));
  // New rows join the event that the file's other shifts are in, before any namesake.
  const inUse = new Set(
    rows.flatMap(row => byId.get(row.stored?.eventId) ?? []),
  );
  await eachInSlices([...inUse, ...stored], list);

  return row => {
    const name = eventNameOf(row);
    if (!name) {
      return undefined;
    }
    const { client = null, eventReference: reference = null } = row.values;
    const own = byId.get(row.stored?.eventId);
    if (own && folded(own.name) === folded(name)) {
      return own;
    }
    const details = { name, client, reference };
    const agreeing = keysOf(details, asSought).flatMap(key => {
      const [first] = byKey.get(key) ?? [];
      return first ?? [];
    });
    const event = agreeing.find(each => inUse.has(each)) ?? agreeing[0];
    return event
      ? complete(event, details)
      : list({ ...details, id: randomUUID(), isNew: true });
  };
}

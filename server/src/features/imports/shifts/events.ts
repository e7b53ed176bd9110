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

function agree(a: string | null | undefined, b: string | null): boolean {
  return !a || !b || a === b || folded(a) === folded(b);
}

/**
 * A function that gives a row's event: its shift's own if it has that name, or else the
 * latest of that name whose client and reference agree, or else a new one.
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
  const byName = new Map<string, Set<NamedEvent>>();
  function list(event: NamedEvent): NamedEvent {
    const key = folded(event.name);
    byName.set(key, (byName.get(key) ?? new Set<NamedEvent>()).add(event));
    return event;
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
    const namesakes = byName.get(folded(name));
    const own = byId.get(row.stored?.eventId);
    if (own && namesakes?.has(own)) {
      return own;
    }
    for (const event of namesakes ?? []) {
      if (agree(client, event.client) && agree(reference, event.reference)) {
        if (event.isNew) {
          event.client ??= client;
          event.reference ??= reference;
        }
        return event;
      }
    }
    return list({ id: randomUUID(), name, client, reference, isNew: true });
  };
}

import {
  type AgencyEvent,
  type DatedEvent,
  datedEventSchema,
  eventSchema,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { jsonOf, jsonValue } from '../../platform/db/json';
import { hasWords } from '../../platform/db/search';
import type { ListSpec } from '../../platform/lists/spec';
import { shifts } from '../shifts/tables';
import { events } from './tables';

export const eventJson = jsonOf(events, eventSchema);

export const eventList: ListSpec<AgencyEvent> = {
  table: events,
  json: eventJson,
  filters: {
    search: hasWords(
      sql`searchable(concat_ws(' ', ${events.name}, ${events.client}, ${events.reference}))`,
      sql.placeholder('search'),
    ),
  },
};

function callTimeAt(end: 'asc' | 'desc'): SQL<string | null> {
  return sql`(select ${jsonValue(shifts.callTime)} from ${shifts} where ${shifts.eventId} = ${events.id}
    order by ${shifts.callTime} ${sql.raw(end)} limit 1)`;
}

export const eventCallTimes = {
  firstCallTime: callTimeAt('asc'),
  lastCallTime: callTimeAt('desc'),
};

export const datedEventList: ListSpec<DatedEvent> = {
  ...eventList,
  json: jsonOf(events, datedEventSchema, eventCallTimes),
};

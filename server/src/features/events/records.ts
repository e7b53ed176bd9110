import { type AgencyEvent, eventSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { hasWords } from '../../platform/db/search';
import type { ListSpec } from '../../platform/lists/spec';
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

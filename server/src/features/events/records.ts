import { type AgencyEvent, eventSchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import type { ListSpec } from '../../platform/lists/spec';
import { events } from './tables';

export const eventJson = jsonOf(events, eventSchema);

export const eventList: ListSpec<AgencyEvent> = {
  table: events,
  json: eventJson,
};

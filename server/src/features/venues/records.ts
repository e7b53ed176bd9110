import { type Venue, venueSchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import type { ListSpec } from '../../platform/lists/spec';
import { venues } from './tables';

export const venueJson = jsonOf(venues, venueSchema);

export const venueList: ListSpec<Venue> = {
  table: venues,
  json: venueJson,
};

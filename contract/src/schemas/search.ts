import * as z from 'zod';
import { datedEventSchema } from './event';
import { personOutlineSchema, shiftOutlineSchema } from './outlines';
import { profileSchema } from './profile';
import { venueSchema } from './venue';

export const searchResultsSchema = z.object({
  people: z.array(
    personOutlineSchema.extend(
      profileSchema.pick({ email: true, roles: true, status: true }).shape,
    ),
  ),
  events: z.array(
    datedEventSchema.pick({
      id: true,
      name: true,
      client: true,
      firstCallTime: true,
      lastCallTime: true,
    }),
  ),
  shifts: z.array(shiftOutlineSchema.extend({ cancelled: z.boolean() })),
  venues: z.array(venueSchema.pick({ id: true, name: true, address: true })),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

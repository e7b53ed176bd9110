import * as z from 'zod';
import * as field from './fields';
import * as stored from './stored';

export const venueSchema = stored.agencyRecord.extend({
  name: stored.text,
  address: stored.text,
  lat: z.number(),
  lng: z.number(),
  /** Null for the agency's own radius. */
  checkInRadiusM: z.int().nullable(),
});
export type Venue = z.infer<typeof venueSchema>;

const editable = z.object({
  name: field.name,
  address: field.name,
  checkInRadiusM: field.radiusM.nullable().optional(),
  lat: field.latitude.optional(),
  lng: field.longitude.optional(),
  /** In place of `lat` and `lng`: coordinates as text, a full map link or a full plus code. */
  mapLink: field.freeText.optional(),
});

export const newVenueSchema = editable.extend({ id: field.clientId });
export const venueChangesSchema = editable
  .partial()
  .extend({ seen: field.seen });

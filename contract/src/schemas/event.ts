import * as z from 'zod';
import * as field from './fields';
import * as stored from './stored';

/** Groups shifts over days and roles. Talent see only its name, on each shift. */
export const eventSchema = stored.agencyRecord.extend({
  name: stored.text,
  client: stored.text.nullable(),
  reference: stored.text.nullable(),
});
export type AgencyEvent = z.infer<typeof eventSchema>;

/** Copies of an event share its name, so only their days tell them apart. */
export const datedEventSchema = eventSchema.extend({
  firstCallTime: stored.instant.nullable(),
  lastCallTime: stored.instant.nullable(),
});
export type DatedEvent = z.infer<typeof datedEventSchema>;

const editable = z.object({
  name: field.name,
  client: field.nullIfBlank(field.line).optional(),
  reference: field.nullIfBlank(field.line).optional(),
});

export const newEventSchema = editable.extend({ id: field.clientId });
export const eventChangesSchema = editable
  .partial()
  .extend({ seen: field.seen });

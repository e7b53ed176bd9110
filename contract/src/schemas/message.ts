import * as z from 'zod';
import * as field from './fields';
import * as stored from './stored';

export const messageSchema = stored.agencyRecord.extend({
  shiftId: stored.id.nullable(),
  eventId: stored.id.nullable(),
  body: stored.text,
  recipients: z.array(
    z.object({ talentId: stored.id, name: stored.text, read: z.boolean() }),
  ),
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z
  .object({
    id: field.clientId,
    shiftId: field.orNull(field.id),
    eventId: field.orNull(field.id),
    body: field.requiredText,
  })
  .superRefine(
    field.faultAt('shiftId', ({ shiftId, eventId }) =>
      (shiftId === null) === (eventId === null) ? 'shift_or_event' : null,
    ),
  );

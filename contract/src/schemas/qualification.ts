import * as z from 'zod';
import * as field from './fields';
import * as stored from './stored';

/** Best first, and only `valid` passes. `pending` is a document that the agency has yet to review. */
export const QUALIFICATION_STATUSES = [
  'valid',
  'pending',
  'expired',
  'rejected',
  'missing',
] as const;
export type QualificationStatus = (typeof QUALIFICATION_STATUSES)[number];

export const qualificationSchema = stored.agencyRecord.extend({
  name: stored.text,
  requiredOfEveryone: z.boolean(),
});
export type Qualification = z.infer<typeof qualificationSchema>;

const editable = z.object({
  name: field.name,
  requiredOfEveryone: z.boolean().optional(),
});

export const newQualificationSchema = editable.extend({ id: field.clientId });
export const qualificationChangesSchema = editable
  .partial()
  .extend({ seen: field.seen });

/** The agency has seen for itself that a person holds a qualification. */
export const qualificationCheckSchema = stored.talentRecord.extend({
  qualificationId: stored.id,
  expiresOn: stored.day.nullable(),
});
export type QualificationCheck = z.infer<typeof qualificationCheckSchema>;

export const newQualificationCheckSchema = z.object({
  id: field.clientId,
  qualificationId: field.id,
  expiresOn: field.orNull(field.day),
});

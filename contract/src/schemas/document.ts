import * as z from 'zod';
import { FILE_TYPES } from '../limits';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const DOCUMENT_TYPES = [
  'id',
  'right_to_work',
  'certification',
  'other',
] as const;
export const DOCUMENT_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'expired',
] as const;

export const documentSchema = stored.reviewedRecord.extend({
  type: assuming(z.enum(DOCUMENT_TYPES), 'other'),
  label: stored.text,
  fileKey: stored.text,
  mimeType: assuming(z.enum(FILE_TYPES), 'application/pdf'),
  expiresOn: stored.day.nullable(),
  status: assuming(z.enum(DOCUMENT_STATUSES), 'pending'),
  replacesId: stored.id.nullable(),
  /** Once approved, the document proves this. */
  qualificationId: stored.id.nullable(),
  fileName: stored.text.nullable(),
});
export type TalentDocument = z.infer<typeof documentSchema>;

/** What a phone's file system allows. */
const MAX_FILE_NAME = 255;

export const newDocumentSchema = z.object({
  id: field.clientId,
  type: z.enum(DOCUMENT_TYPES, field.fault('not_an_option')),
  label: field.freeText.default(''),
  fileKey: field.mediaKey('file_required'),
  expiresOn: field.orNull(field.day),
  replacesId: field.orNull(field.id),
  qualificationId: field.orNull(field.id),
  fileName: field.orNull(
    field.freeText.max(MAX_FILE_NAME, field.fault('too_long')),
  ),
});

/** The reviewer may correct what the document proves, and until when. */
export const documentReviewSchema = field.reviewSchema.extend({
  qualificationId: field.id.nullable().optional(),
  expiresOn: field.day.nullable().optional(),
});

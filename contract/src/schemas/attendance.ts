import * as z from 'zod';
import { refusalSchema } from '../refusals';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const FLAG_REASONS = [
  'distance',
  'accuracy',
  'mock_location',
  'no_position',
  'clock',
] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

const measure = z.number().nullable();

export const attendanceSchema = stored.reviewedRecord.extend({
  shiftId: stored.id,
  checkInAt: stored.instant,
  checkInLat: measure,
  checkInLng: measure,
  checkInAccuracyM: measure,
  checkInDistanceM: measure,
  /** Empty once the person is erased. */
  checkInPhotoKey: stored.text,
  checkInNote: stored.text,
  /** When the server heard, which is later after a spell offline. */
  checkInReceivedAt: stored.instant,
  checkOutAt: stored.instant.nullable(),
  checkOutLat: measure,
  checkOutLng: measure,
  checkOutAccuracyM: measure,
  checkOutDistanceM: measure,
  checkOutPhotoKey: stored.text.nullable(),
  checkOutNote: stored.text,
  checkOutReceivedAt: stored.instant.nullable(),
  flagged: z.boolean(),
  flagReasons: z.array(z.enum(FLAG_REASONS)),
  /** As clocked. No review changes them. */
  hours: stored.decimal.nullable(),
  reviewedHours: stored.decimal.nullable(),
  /** Always `synced` from the server; `pending` while in the phone's outbox. */
  syncState: assuming(z.enum(['pending', 'synced']), 'synced'),
});
export type Attendance = z.infer<typeof attendanceSchema>;

export const checkOutSchema = z.object({
  id: field.clientId,
  shiftId: field.id,
  /** The phone's clock at the act. */
  at: field.instant,
  /** The phone's clock at sending. */
  sentAt: field.instant,
  lat: field.orNull(field.latitude),
  lng: field.orNull(field.longitude),
  accuracyM: field.orNull(z.number().min(0)),
  photoKey: field.orNull(field.mediaKey('photo_required')),
  mocked: z.boolean().default(false),
  note: field.freeText.default(''),
});
export type CheckOut = z.output<typeof checkOutSchema>;

export const checkInSchema = checkOutSchema.extend({
  /** Null when the phone has lost the photo: the attempt is refused, but kept. */
  photoKey: field.mediaKey('photo_required').nullable(),
});
export type CheckIn = z.output<typeof checkInSchema>;

export const attendanceReviewSchema = z.object({
  hours: field.quantityUpTo(999.99),
  seen: field.seen,
  reviewerNote: field.orNull(field.freeText),
});

/** A check-in or check-out that a rule refused, kept for the agency. */
export const refusedAttendanceSchema = stored.talentRecord.extend({
  shiftId: stored.id,
  kind: z.enum(['check_in', 'check_out']),
  at: stored.instant,
  lat: measure,
  lng: measure,
  accuracyM: measure,
  distanceM: measure,
  photoKey: stored.text.nullable(),
  note: stored.text,
  code: refusalSchema.shape.code,
});
export type RefusedAttendance = z.infer<typeof refusedAttendanceSchema>;

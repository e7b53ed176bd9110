import * as z from 'zod';
import * as stored from './stored';

export const auditEntrySchema = stored.record.extend({
  createdAt: stored.instant,
  /** The kind of record and what was done to it, such as `shift.edited`. */
  action: stored.text,
  /** `agency` is the API key, and `admin` a command on the server. */
  actor: z.enum(['staff', 'agency', 'talent', 'admin']),
  staffId: stored.id.nullable(),
  recordId: stored.id,
  shiftId: stored.id.nullable(),
  talentId: stored.id.nullable(),
  changes: z.record(
    z.string(),
    z.object({ from: z.unknown(), to: z.unknown() }),
  ),

  /** Names are read with the entry, so they follow a correction or an erasure. */
  staffName: stored.text.nullable(),
  talentName: stored.text.nullable(),
  shiftTitle: stored.text.nullable(),
  shiftCallTime: stored.instant.nullable(),
  /** Of a staff member, event, venue, qualification, form or document. */
  recordName: stored.text.nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

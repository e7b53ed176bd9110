import * as z from 'zod';
import * as stored from './stored';

export const auditEntrySchema = stored.record.extend({
  createdAt: stored.instant,
  /** The kind of record and what was done to it, such as `shift.edited`. */
  action: stored.text,
  actor: z.enum(['agency', 'talent', 'admin']),
  recordId: stored.id,
  shiftId: stored.id.nullable(),
  talentId: stored.id.nullable(),
  changes: z.record(
    z.string(),
    z.object({ from: z.unknown(), to: z.unknown() }),
  ),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

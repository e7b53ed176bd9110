import { type Language, LANGUAGES, type Shift } from '@callmark/contract';
import * as z from 'zod';

/** What is kept of a session that ended without the person asking. It is on people's phones, so a new field needs a default. */
export const endedSessionSchema = z.object({
  cause: z.enum(['expired', 'closed']),
  talentId: z.string(),
  personName: z.string(),
  agencyName: z.string(),
  agencySlug: z.string().optional(),
  timezone: z.string(),
  language: z.enum(LANGUAGES).nullable(),
  hasPassword: z.boolean(),
  /** Their unsent work shows only once they have proved who they are. */
  gated: z.boolean(),
  /** The names of what unsent work refers to: shifts and forms by id, and questions by `FORM/KEY`. */
  names: z.record(z.string(), z.string()),
});
export type EndedSession = z.infer<typeof endedSessionSchema>;

/** What one agency's screens know of the other on this phone. None of it is ever sent. */
export interface OtherAgency {
  standing: 'signed_in' | 'locked' | EndedSession['cause'];
  name: string | null;
  slug: string | null;
  email: string | null;
  locks: boolean;
  language: Language | null;
  booked: readonly Shift[];
  unread: number;
  unsent: number;
}

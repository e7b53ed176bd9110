import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import * as stored from './stored';

/** The key itself is stored only as a hash. */
export const apiKeySchema = z.object({
  createdAt: stored.instant,
  /** Null when no earlier key still works. */
  earlierKeysEndBy: stored.instant.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const issuedApiKeySchema = apiKeySchema.extend({
  apiKey: stored.text,
  earlierKeysEndBy: stored.instant,
});
export type IssuedApiKey = z.infer<typeof issuedApiKeySchema>;

export const apiKeyReplacementSchema = z.object({
  /** How long earlier keys go on working. */
  graceHours: z
    .number(field.fault('bad_grace_hours'))
    .min(0)
    .max(LIMITS.keyGraceHours)
    .default(24),
});

import * as z from 'zod';
import { FILE_TYPES } from '../limits';

export const mediaSchema = z.object({
  key: z.string(),
  mimeType: z.enum(FILE_TYPES),
  size: z.int(),
});
export type Media = z.infer<typeof mediaSchema>;

import type { endpoints } from '@callmark/contract';
import type * as z from 'zod';

type Table = typeof endpoints;

/** An endpoint's body as a person types it. The services add any id. */
export type BodyInput<Name extends keyof Table> = Table[Name] extends {
  body: z.ZodType;
}
  ? Omit<z.input<Table[Name]['body']>, 'id'>
  : never;

import { faultSentence, faultsOf } from '@callmark/contract';
import { Option } from 'commander';
import type * as z from 'zod';
import { SettingsError } from '../platform/settings';

export function readOptions<Options>(
  schema: z.ZodType<Options>,
  given: unknown,
): Options {
  const result = schema.safeParse(given);
  if (result.error) {
    const lines = Object.entries(faultsOf(result.error)).map(
      ([name, fault]) =>
        `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${faultSentence(fault, 'en')}`,
    );
    throw new SettingsError(lines.join('\n'));
  }
  return result.data;
}

export const AGENCY_OPTION = new Option(
  '--agency <slug>',
  "the agency's short name",
).makeOptionMandatory();

export interface AgencyOption {
  agency: string;
}

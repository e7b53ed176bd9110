import { type ImportOptions, importOptionsSchema } from '@callmark/contract';
import { type AgencyOption, readOptions } from './options';

export type Pairs = Record<string, string>;

export interface Flags extends AgencyOption {
  column?: Pairs;
  set?: Pairs;
  codes?: string;
}

/** Divides the command's own flags from the options that the API takes too. */
export function readFlags({
  agency,
  codes,
  column,
  set,
  ...flags
}: Flags): Pick<Flags, 'agency' | 'codes'> & { options: ImportOptions } {
  const options = readOptions(importOptionsSchema, {
    ...flags,
    columns: column,
    constants: set,
  });
  return { agency, codes, options };
}

import type { Cause, Fault } from '@callmark/contract';
import type { ImportCode } from './wording/en';

/** A fault or a warning, yet to be worded in the reader's language. */
export interface Remark {
  code: ImportCode | Fault | Cause;
  values?: Record<string, string | number | Remark>;
}

class RemarkError extends Error implements Remark {
  constructor(
    readonly code: Remark['code'],
    readonly values?: Remark['values'],
  ) {
    super(code);
  }
}

/** The file cannot be read at all. */
export class FileFault extends RemarkError {}

/** Thrown by a cell's reader. */
export class CellFault extends RemarkError {}

/** The cell holds nothing that can be stored, and its row is imported without it. */
export class CellWarning extends CellFault {}

import type {
  Cause,
  Fault,
  FieldFaults,
  RefusalBody,
} from '@callmark/contract';

interface RefusalDetails {
  faults?: FieldFaults;
  agencies?: RefusalBody['agencies'];
  talentIds?: string[];
  retryAfterS?: number;
}

/** Thrown anywhere under a route. The error handler words it in the caller's language. */
export class Refusal extends Error {
  constructor(
    override readonly cause: Cause,
    readonly details: RefusalDetails = {},
  ) {
    super(cause);
  }
}

/** Takes the answer of one of the contract's `whyNot…` rules. */
export function refuseIf(cause: Cause | null): void {
  if (cause) {
    throw new Refusal(cause);
  }
}

/** Takes the answer of one of the contract's `…Fault` rules. */
export function refuseField(field: string, fault: Fault | null): void {
  if (fault) {
    throw new Refusal('invalid', { faults: { [field]: fault } });
  }
}

/** Refuses an edit or a review that was made on an earlier version of the record. */
export function refuseIfChanged(
  record: { updatedAt: string },
  seen: string | undefined,
): void {
  refuseIf(seen && seen !== record.updatedAt ? 'changed' : null);
}

/** The row that a scoped query found. Somebody else's record is `not_found` too. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Refusal('not_found');
  }
  return row;
}

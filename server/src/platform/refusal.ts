import type {
  Cause,
  Fault,
  FieldFaults,
  RefusalBody,
} from '@callmark/contract';

interface RefusalDetails {
  faults?: FieldFaults;
  agencies?: RefusalBody['agencies'];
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

/** The row that a scoped query found. Somebody else's record is `not_found` too. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Refusal('not_found');
  }
  return row;
}

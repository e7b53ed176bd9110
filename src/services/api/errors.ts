import {
  type RefusalBody,
  type RefusalCode,
  STATUS_BY_CODE,
} from '@callmark/contract';

/** A refusal, with a sentence for the person in `refusal.reason`. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly refusal: RefusalBody;
  readonly status: number;
  readonly retryAfterS?: number;

  constructor(
    refusal: RefusalBody,
    status: number = STATUS_BY_CODE[refusal.code],
    retryAfterS?: number,
  ) {
    super(refusal.reason);
    this.refusal = refusal;
    this.status = status;
    this.retryAfterS = retryAfterS;
  }
}

/** No answer came from the server. The request may still have reached it. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';

  constructor() {
    super('The server could not be reached.');
  }
}

/** The phone could not store something, and nor could it be sent at once. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';

  constructor() {
    super('The phone has no room left.');
  }
}

/** The person is told of these, and they are no fault of the app's. */
export function isExpected(error: unknown): boolean {
  return [RefusalError, UnreachableError, StorageFullError].some(
    kind => error instanceof kind,
  );
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof RefusalError && error.refusal.code === code;
}

/**
 * The same request would only be refused again. One that is invalid in none of
 * its fields was cut short or sent in the clear, and may fare better next time.
 */
export function isFinalRefusal(error: unknown): error is RefusalError {
  return (
    error instanceof RefusalError &&
    error.status < STATUS_BY_CODE.internal &&
    error.status !== STATUS_BY_CODE.too_many &&
    (error.refusal.code !== 'invalid' || error.refusal.fields !== undefined)
  );
}

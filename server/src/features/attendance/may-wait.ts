/** For a reserved connection, on which nothing may wait for the agency's locks. */
export type NoWaiting = { skipLocked: true };

/** The clocking has written nothing, and must be tried again where it can wait. */
export class MayWait extends Error {}

/** Call it before a write that would wait while the agency changes the shift, booking or hours. */
export function stopIfNoWaiting(options: NoWaiting | undefined): void {
  if (options) {
    throw new MayWait();
  }
}

import { setTimeout as sleep } from 'node:timers/promises';

const MINIMUM_DELAY_MS = 200;

/**
 * Start it before work that takes longer when an email has an account, and
 * await it before answering, so that the response time does not reveal whether one exists.
 */
export function minimumDelay(): Promise<void> {
  return sleep(MINIMUM_DELAY_MS);
}

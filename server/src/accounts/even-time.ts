import { setTimeout as sleep } from 'node:timers/promises';

const EVEN_MS = 200;

/**
 * Start it before work that takes longer when an email has an account, and
 * await it before answering, so that the delay tells a stranger nothing.
 */
export function evenTime(): Promise<void> {
  return sleep(EVEN_MS);
}

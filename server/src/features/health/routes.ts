import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { refuseIf } from '../../platform/refusal';

const TIMEOUT_MS = 2000;

/** The timeout drops a connection that has gone silent, so that the next probe gets another. */
const PROBE = { text: 'select 1', query_timeout: TIMEOUT_MS };

export function healthRoutes(route: Route, { reserved }: Context): void {
  // Anyone may call, so calls at the same time share one connection.
  let probe: Promise<boolean> | undefined;

  route(endpoints.health, async () => {
    probe ??= reserved.pool
      .query(PROBE)
      .then(
        () => true,
        () => false,
      )
      .finally(() => (probe = undefined));
    const answered = await Promise.race([
      probe,
      sleep(TIMEOUT_MS, false, { ref: false }),
    ]);
    refuseIf(answered ? null : 'unavailable');
    return { status: 'ok' as const };
  });
}

import { type Endpoint, MINUTE_MS } from '@callmark/contract';
import { selectIsOnline } from '../../redux/selectors/connection';
import type { AppStore } from '../../redux/store/store';
import { type Clock, createTimer } from '../clock';
import { watch } from '../watch';

export const TIMEOUT_MS = 15_000;
/** A file may take as long as it needs, so long as it keeps moving. */
const FILE_STALL_MS = 2 * MINUTE_MS;
const PROBE_AFTER_MS = 4000;
const FIRST_GRACE_MS = 2000;

/** Times one try of one request. */
interface SilenceTimer {
  start: () => void;
  /** More of the file has been sent or received. */
  moved: () => void;
  stop: () => void;
}

/**
 * Gives up on requests that have fallen silent. A file that stands still may be on
 * a slow link or a dead one, so `probe` asks the server, which marks the app offline if
 * it is dead. Once the server answers again, a file that stays still is given up.
 */
export function createSilenceTimers(
  { store, clock }: { store: AppStore; clock: Clock },
  probe: () => void,
): (endpoint: Endpoint, giveUp: () => void) => SilenceTimer {
  // On a very slow link the probe fails behind the file itself. Waiting longer each time lets that file finish.
  let graceMs = FIRST_GRACE_MS;

  return ({ upload, produces }, giveUp) => {
    const limit = createTimer(clock);
    const nextProbe = createTimer(clock);
    const grace = createTimer(clock);
    let unwatch: (() => void) | null = null;
    let nextGraceMs = FIRST_GRACE_MS;

    function probeLater(): void {
      nextProbe.set(PROBE_AFTER_MS, () => {
        if (selectIsOnline(store.getState())) {
          probe();
        }
        probeLater();
      });
    }

    function onOnlineChanged(online: boolean): void {
      if (online) {
        grace.set(graceMs, () => {
          nextGraceMs = Math.min(4 * graceMs, FILE_STALL_MS);
          giveUp();
        });
      }
    }

    return {
      start() {
        // An upload that has not begun has no connection yet, however slow the link is.
        limit.set(produces ? FILE_STALL_MS : TIMEOUT_MS, giveUp);
        if (upload || produces) {
          unwatch = watch(store, selectIsOnline, onOnlineChanged);
          probeLater();
        }
      },
      moved() {
        if (unwatch) {
          limit.set(FILE_STALL_MS, giveUp);
          grace.cancel();
          probeLater();
        }
      },
      stop() {
        [limit, nextProbe, grace].forEach(timer => timer.cancel());
        if (unwatch) {
          unwatch();
          unwatch = null;
          graceMs = nextGraceMs;
        }
      },
    };
  };
}

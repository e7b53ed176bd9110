import { endpoints } from '@callmark/contract';
import { onlineChanged } from '../../redux/reducers/connection';
import { selectIsOnline } from '../../redux/selectors/connection';
import { backoffMs, createTimer } from '../clock';
import type { Context } from '../context';
import { watch } from '../watch';

const MAX_WAIT_MS = 15_000;
/** A connection that drops again sooner than this has not really recovered. */
const STEADY_MS = 30_000;

/**
 * Probes the server for as long as the app is offline, whatever the system
 * believes of its network. Returns a function that stops it.
 */
export function watchConnection(
  { device, store, clock, api, report }: Context,
  onReconnect: () => void,
): () => void {
  const timer = createTimer(clock);
  let probes = 0;
  let onlineSince = clock.now();
  let stopped = false;

  const shouldProbe = (): boolean =>
    !stopped && !selectIsOnline(store.getState());

  function probeLater(): void {
    if (shouldProbe()) {
      timer.set(backoffMs(clock, ++probes, MAX_WAIT_MS), probe);
    }
  }

  function probe(): void {
    if (shouldProbe()) {
      // On dead Wi-Fi a probe hangs. The next does not wait for it, and may be answered before it fails.
      api.call(endpoints.health, {}, { inconclusive: true }).catch(report);
      probeLater();
    }
  }

  const subscriptions = [
    watch(store, selectIsOnline, online => {
      if (online) {
        timer.cancel();
        onlineSince = clock.now();
        onReconnect();
      } else {
        probes = clock.now() - onlineSince < STEADY_MS ? probes : 0;
        probeLater();
      }
    }),
    device.network.onConnectivity(connected => {
      if (connected) {
        probes = 0;
        probe();
      } else {
        store.dispatch(onlineChanged(false));
      }
    }),
    device.lifecycle.onChange(phase => phase === 'foreground' && probe()),
  ];

  return () => {
    stopped = true;
    timer.cancel();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

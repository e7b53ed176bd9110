import {
  type Endpoint,
  isClockSuspect,
  MINUTE_MS,
  pathOf,
} from '@callmark/contract';
import axios from 'axios';
import type { Device } from '../../device/device';
import { clockCompared, onlineChanged } from '../../redux/reducers/connection';
import {
  selectIsClockWrong,
  selectIsOnline,
} from '../../redux/selectors/connection';
import { selectLanguage } from '../../redux/selectors/preferences';
import type { AppStore } from '../../redux/store/store';
import type { Clock } from '../clock';
import { RefusalError, UnreachableError } from './errors';
import { readReply } from './read-reply';

const TIMEOUT_MS = 15_000;
/** A file may take as long as it needs, so long as it keeps moving. */
const FILE_STALL_MS = 2 * MINUTE_MS;

export interface Parts {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export interface SendOptions {
  /** Told the part of the body that has gone, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Getting no answer does not show the app as offline: the caller will find out why. */
  inconclusive?: boolean;
}

interface Transport {
  send: (
    endpoint: Endpoint,
    parts: Parts,
    options?: SendOptions & { token?: string },
  ) => Promise<unknown>;
  /** Gives up on every request that is on its way. */
  abortAll: () => void;
}

export interface TransportNeeds {
  device: Device;
  store: AppStore;
  clock: Clock;
}

/** Carries one request, and notes in the store whether the server answered. */
export function createTransport({
  device,
  store,
  clock,
}: TransportNeeds): Transport {
  const onTheirWay = new Set<AbortController>();
  const http = axios.create({
    baseURL: device.settings.apiUrl,
    adapter: config => device.network.adapter(config),
    validateStatus: null,
    transformResponse: [],
  });
  http.interceptors.request.use(config => {
    config.headers.set('Accept-Language', selectLanguage(store.getState()));
    return config;
  });

  function noteOnline(online: boolean): void {
    if (online !== selectIsOnline(store.getState())) {
      store.dispatch(onlineChanged(online));
    }
  }

  function compareClock(serverNow: number): void {
    const now = clock.now();
    const wrong = isClockSuspect({ at: now, sentAt: now }, serverNow);
    if (wrong !== selectIsClockWrong(store.getState())) {
      store.dispatch(clockCompared(wrong));
    }
  }

  return {
    async send(endpoint, parts, { token, onProgress, inconclusive } = {}) {
      const controller = new AbortController();
      const limitMs =
        endpoint.upload || endpoint.produces ? FILE_STALL_MS : TIMEOUT_MS;
      const startTimeout = (): (() => void) =>
        clock.after(limitMs, () => controller.abort());
      let cancelTimeout = startTimeout();
      const moved = ({ progress = 0 }: { progress?: number }): void => {
        if (onTheirWay.has(controller)) {
          cancelTimeout();
          cancelTimeout = startTimeout();
          onProgress?.(progress);
        }
      };

      onTheirWay.add(controller);
      try {
        const response = await http.request({
          method: endpoint.method,
          url: pathOf(endpoint, parts.params),
          params: parts.query,
          data: parts.body,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          responseType: endpoint.produces ? 'arraybuffer' : 'text',
          signal: controller.signal,
          onUploadProgress: endpoint.upload && moved,
          onDownloadProgress: endpoint.produces ? moved : undefined,
        });
        const reply = readReply(endpoint, response);
        noteOnline(true);
        compareClock(Date.parse(String(response.headers.date)));
        return reply;
      } catch (error) {
        if (error instanceof RefusalError) {
          noteOnline(true);
          throw error;
        }
        if (onTheirWay.has(controller) && !inconclusive) {
          noteOnline(false);
        }
        throw new UnreachableError();
      } finally {
        onTheirWay.delete(controller);
        cancelTimeout();
      }
    },

    abortAll() {
      const controllers = [...onTheirWay];
      onTheirWay.clear();
      controllers.forEach(controller => controller.abort());
    },
  };
}

import {
  APP_VERSION_HEADER,
  type Endpoint,
  isClockSuspect,
  MINUTE_MS,
  pathOf,
} from '@callmark/contract';
import axios, { type AxiosInstance } from 'axios';
import type { Device } from '../../device/device';
import { clockCompared, onlineChanged } from '../../redux/reducers/connection';
import {
  selectIsClockWrong,
  selectIsOnline,
} from '../../redux/selectors/connection';
import { selectLanguage } from '../../redux/selectors/preferences';
import type { AppStore } from '../../redux/store/store';
import { type Clock, createTimer } from '../clock';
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
  /** Called with the part of the body that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** With this, getting no answer does not mark the app offline. The caller checks the connection itself. */
  inconclusive?: boolean;
}

export interface Transport {
  http: AxiosInstance;
  send: (
    endpoint: Endpoint,
    parts: Parts,
    options?: SendOptions,
  ) => Promise<unknown>;
  /** Gives up on every request that is on its way. */
  abortAll: () => void;
}

export interface TransportContext {
  device: Device;
  store: AppStore;
  clock: Clock;
}

/** Sends requests, and notes in the store whether the server answered. */
export function createTransport({
  device,
  store,
  clock,
}: TransportContext): Transport {
  const inFlight = new Set<AbortController>();
  const http = axios.create({
    baseURL: device.settings.apiUrl,
    headers: { [APP_VERSION_HEADER]: device.settings.version },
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
    http,
    async send(endpoint, parts, { onProgress, inconclusive } = {}) {
      const controller = new AbortController();
      const limitMs =
        endpoint.upload || endpoint.produces ? FILE_STALL_MS : TIMEOUT_MS;
      const timeout = createTimer(clock);
      const restartTimeout = (): void =>
        timeout.set(limitMs, () => controller.abort());
      const moved = ({ progress = 0 }: { progress?: number }): void => {
        if (inFlight.has(controller)) {
          restartTimeout();
          onProgress?.(progress);
        }
      };

      inFlight.add(controller);
      try {
        const response = await http.request({
          method: endpoint.method,
          url: pathOf(endpoint, parts.params),
          params: parts.query,
          data: parts.body,
          responseType: endpoint.produces ? 'arraybuffer' : 'text',
          signal: controller.signal,
          // Each try has the whole time limit, however long a refresh between them takes.
          adapter(config) {
            restartTimeout();
            return device.network.adapter(config).finally(timeout.cancel);
          },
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
        if (inFlight.has(controller) && !inconclusive) {
          noteOnline(false);
        }
        throw new UnreachableError();
      } finally {
        inFlight.delete(controller);
        timeout.cancel();
      }
    },

    abortAll() {
      const controllers = [...inFlight];
      inFlight.clear();
      controllers.forEach(controller => controller.abort());
    },
  };
}

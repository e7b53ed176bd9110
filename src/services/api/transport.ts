import {
  APP_VERSION_HEADER,
  type Endpoint,
  endpoints,
  isClockSuspect,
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
import { singleFlight } from '../../utils/concurrency';
import type { Clock } from '../clock';
import { RefusalError, UnreachableError } from './errors';
import { readReply } from './read-reply';
import { createSilenceTimers } from './silence';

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

  const silenceTimerFor = createSilenceTimers(
    { store, clock },
    singleFlight(() => transport.send(endpoints.health, {}).catch(() => {})),
  );

  const transport: Transport = {
    http,
    async send(endpoint, parts, { onProgress, inconclusive } = {}) {
      const controller = new AbortController();
      const silence = silenceTimerFor(endpoint, () => controller.abort());
      const moved = ({ progress = 0 }: { progress?: number }): void => {
        if (inFlight.has(controller)) {
          silence.moved();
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
            silence.start();
            return device.network.adapter(config).finally(silence.stop);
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
        silence.stop();
      }
    },

    abortAll() {
      const controllers = [...inFlight];
      inFlight.clear();
      controllers.forEach(controller => controller.abort());
    },
  };
  return transport;
}

import {
  type Cause,
  type Endpoint,
  endpoints,
  type FieldFaults,
  LIST_NAMES,
  type ListName,
  STATUS_BY_CODE,
  type SyncedRecords,
  wordRefusal,
} from '@callmark/contract';
import { AxiosError } from 'axios';
import type { Wire } from '../memory-device';
import { agency, profile } from './records';

export type Lists = { [Name in ListName]?: SyncedRecords[Name][] };

type Script = (body) => { status: number; reply?: unknown };

/** Answers as a test tells it to. It knows no rules: the journeys meet the real server. */
export function createScriptedServer(lists: Lists) {
  const scripts = new Map<Endpoint, Script>();
  const requests: { endpoint?: Endpoint; body: unknown }[] = [];

  const server = {
    /** What the next sync answers. */
    agency,
    profile,
    lists,
    /** The cursor of each list that has a page to come. */
    cursors: {} as { [Name in ListName]?: string },
    answer(endpoint: Endpoint, reply: (body) => unknown = () => undefined) {
      scripts.set(endpoint, body => ({
        status: endpoint.response || endpoint.produces ? 200 : 204,
        reply: reply(body),
      }));
    },
    refuse(
      endpoint: Endpoint,
      cause: Cause,
      { faults, ...more }: { faults?: FieldFaults; agencies?: unknown } = {},
    ) {
      const reply = { ...wordRefusal(cause, 'en', faults), ...more };
      scripts.set(endpoint, () => ({
        status: STATUS_BY_CODE[reply.code],
        reply,
      }));
    },
    /** The bodies that were sent to an endpoint. */
    received: (endpoint: Endpoint) =>
      requests
        .filter(request => request.endpoint === endpoint)
        .map(({ body }) => body),
  };

  const person = () => ({ agency: server.agency, profile: server.profile });
  const session = () => ({
    ...person(),
    accessToken: 'access',
    refreshToken: 'refresh',
  });
  server.answer(endpoints.login, session);
  server.answer(endpoints.refresh, session);
  server.answer(endpoints.logout);
  server.answer(endpoints.readNotifications);
  server.answer(endpoints.registerDeviceToken);
  server.answer(endpoints.createBackgroundToken, () => ({ token: 'cmb_1' }));
  server.answer(endpoints.health, () => ({ status: 'ok' }));
  server.answer(endpoints.editProfile, changes => ({
    ...server.profile,
    ...changes,
  }));
  server.answer(endpoints.uploadMedia, () => ({
    key: 'uploaded.jpg',
    mimeType: 'image/jpeg',
    size: 1,
  }));
  server.answer(endpoints.sync, () => ({
    ...person(),
    asOf: 'mark',
    ...Object.fromEntries(
      LIST_NAMES.map(name => [
        name,
        {
          items: server.lists[name] ?? [],
          removed: [],
          next: server.cursors[name] ?? null,
          asOf: 'mark',
        },
      ]),
    ),
  }));

  const wire: Wire = {
    openSocket: () => ({ send() {}, close() {} }),
    async adapter(config) {
      const endpoint = Object.values<Endpoint>(endpoints).find(
        ({ method, path }) =>
          method === config.method?.toUpperCase() &&
          new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(
            config.url ?? '',
          ),
      );
      const body =
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      requests.push({ endpoint, body });
      const script = endpoint && scripts.get(endpoint);
      const { status, reply } = script?.(body) ?? {
        status: 404,
        reply: wordRefusal('not_found', 'en'),
      };
      const fileType = status === 200 && endpoint?.produces;
      const response = {
        status,
        statusText: '',
        config,
        headers: { 'content-type': fileType || 'application/json' },
        data: fileType ? reply : (JSON.stringify(reply) ?? ''),
      };
      if (config.validateStatus?.(status) === false) {
        throw new AxiosError('Refused', undefined, config, undefined, response);
      }
      return response;
    },
  };
  return { server, wire };
}

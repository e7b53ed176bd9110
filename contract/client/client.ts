import {
  type Endpoint,
  pathOf,
  type ReplyOf,
  type RequestOf,
} from '../src/endpoints/endpoint';
import { agencyEndpoints, endpoints } from '../src/endpoints/table';
import type { RefusalBody } from '../src/refusals';
import type { Page } from '../src/schemas/lists';

// A typed client over `fetch`, for browsers and Node. The phone has its own, over axios.

export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** `FormData` for an upload, and otherwise a value to send as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export class ApiRefusal extends Error {
  constructor(readonly refusal: RefusalBody) {
    super(Object.values(refusal.fields ?? {})[0] ?? refusal.reason);
  }
}

/** Resolves with the response, whatever its status. */
export function sendRequest(
  { url, token }: { url: string; token?: string },
  endpoint: Pick<Endpoint, 'method' | 'path'>,
  { params, query = {}, body, headers, signal }: RequestParts = {},
): Promise<Response> {
  const search = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );
  const isJson = body !== undefined && !(body instanceof FormData);
  return fetch(`${url}${pathOf(endpoint, params)}?${search}`, {
    method: endpoint.method,
    redirect: 'manual',
    signal,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: body instanceof FormData ? body : JSON.stringify(body),
  });
}

type Client<Table extends Record<string, Endpoint>> = {
  [Name in keyof Table]: (
    request: Table[Name] extends { upload: true }
      ? { body: FormData }
      : RequestOf<Table[Name]>,
  ) => Promise<
    Table[Name] extends { produces: string } ? Blob : ReplyOf<Table[Name]>
  >;
};

export type AgencyClient = Client<typeof agencyEndpoints>;
export type TalentClient = Client<typeof endpoints>;

/** A method for each endpoint of the table. A refusal rejects with an `ApiRefusal`. */
function createClient<Table extends Record<string, Endpoint>>(
  table: Table,
  url: string,
  token?: string,
): Client<Table> {
  async function call(
    endpoint: Endpoint,
    parts: RequestParts,
  ): Promise<unknown> {
    const response = await sendRequest({ url, token }, endpoint, parts);
    if (!response.ok) {
      throw new ApiRefusal(await response.json());
    }
    return endpoint.response ? response.json() : response.blob();
  }

  return Object.fromEntries(
    Object.entries(table).map(([name, endpoint]) => [
      name,
      (parts: object) => call(endpoint, parts),
    ]),
  ) as Client<Table>;
}

export function agencyClient(url: string, apiKey: string): AgencyClient {
  return createClient(agencyEndpoints, url, apiKey);
}

export function talentClient(url: string, accessToken?: string): TalentClient {
  return createClient(endpoints, url, accessToken);
}

export function uploadOf(file: Blob): { body: FormData } {
  const body = new FormData();
  body.append('file', file);
  return { body };
}

export async function readAllPages<Item>(
  list: (request: { query: { cursor?: string } }) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await list({ query: {} });
  const items = page.items;
  while (page.next) {
    page = await list({ query: { cursor: page.next } });
    items.push(...page.items);
  }
  return items;
}

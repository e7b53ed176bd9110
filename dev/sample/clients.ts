import {
  agencyEndpoints,
  type Endpoint,
  endpoints,
  type Page,
  pathOf,
  type RefusalBody,
  type ReplyOf,
  type RequestOf,
} from '@callmark/contract';

type Client<Table extends Record<string, Endpoint>> = {
  [Name in keyof Table]: (
    request: RequestOf<Table[Name]> & { file?: Blob },
  ) => Promise<
    Table[Name] extends { produces: string } ? Blob : ReplyOf<Table[Name]>
  >;
};
export type AgencyClient = Client<typeof agencyEndpoints>;
export type TalentClient = Client<typeof endpoints>;

interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
  file?: Blob;
}

export class Refused extends Error {}

function payload({ body, file }: AnyRequest): BodyInit | undefined {
  if (file) {
    const form = new FormData();
    form.append('file', file);
    return form;
  }
  return body
    ? new Blob([JSON.stringify(body)], { type: 'application/json' })
    : undefined;
}

function client<Table extends Record<string, Endpoint>>(
  table: Table,
  apiUrl: string,
  token: string,
): Client<Table> {
  async function call(
    endpoint: Endpoint,
    request: AnyRequest,
  ): Promise<unknown> {
    const path = pathOf(endpoint, request.params);
    const response = await fetch(
      `${apiUrl}${path}?${new URLSearchParams(request.query)}`,
      {
        method: endpoint.method,
        headers: { authorization: `Bearer ${token}` },
        body: payload(request),
      },
    );
    if (!response.ok) {
      const { reason, fields = {} }: RefusalBody = await response.json();
      throw new Refused(Object.values(fields)[0] ?? reason, {
        cause: `${endpoint.method} ${path}`,
      });
    }
    return endpoint.response ? response.json() : response.blob();
  }

  return Object.fromEntries(
    Object.entries(table).map(([name, endpoint]) => [
      name,
      (request: AnyRequest) => call(endpoint, request),
    ]),
  ) as Client<Table>;
}

export function agencyClient(apiUrl: string, apiKey: string): AgencyClient {
  return client(agencyEndpoints, apiUrl, apiKey);
}

export function talentClient(apiUrl: string, accessToken = ''): TalentClient {
  return client(endpoints, apiUrl, accessToken);
}

/** Every page of a list. */
export async function everything<Item>(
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

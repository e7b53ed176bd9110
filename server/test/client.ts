import { deepStrictEqual } from 'node:assert';
import {
  type Endpoint,
  pathOf,
  refusalSchema,
  type ReplyOf,
  type RequestOf,
} from '@callmark/contract';

interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls the server over HTTP, and holds every answer to the contract. */
export function createClient(url: string, token?: string) {
  /** Answers with the response, whatever its status. */
  function send(
    endpoint: Pick<Endpoint, 'method' | 'path'>,
    { params, query = {}, body, headers }: Parts = {},
  ) {
    const given = Object.entries(query).filter(
      ([, value]) => value !== undefined,
    );
    const search = new URLSearchParams(
      given.map(([name, value]) => [name, String(value)]),
    );
    const json = body !== undefined && !(body instanceof FormData);
    return fetch(`${url}${pathOf(endpoint, params)}?${search}`, {
      method: endpoint.method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  /** Answers with the body, or rejects with the refusal and its `status`. */
  async function call<E extends Endpoint>(
    endpoint: E,
    parts?: Partial<RequestOf<E>> & Parts,
  ) {
    const response = await send(endpoint, parts);
    if (!response.ok) {
      const refusal = refusalSchema.parse(await response.json());
      const message = `${endpoint.method} ${endpoint.path}: ${JSON.stringify(refusal)}`;
      throw Object.assign(new Error(message), refusal, {
        status: response.status,
      });
    }
    const reply: unknown = endpoint.response && (await response.json());
    // Parsing drops unknown fields, so equality shows that none leaked.
    deepStrictEqual(reply, endpoint.response?.parse(reply));
    return reply as ReplyOf<E>;
  }

  return { url, token, send, call };
}

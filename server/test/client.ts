import { deepStrictEqual } from 'node:assert';
import {
  type Endpoint,
  refusalSchema,
  type ReplyOf,
  type RequestOf,
} from '@callmark/contract';
import { type RequestParts, sendRequest } from '@callmark/contract/client';
import type * as z from 'zod';

interface Options {
  headers?: Record<string, string>;
  /** For a caller who is not shown whole answers. */
  visiblePart?: (schema: z.ZodType, endpoint: Endpoint) => z.ZodType;
}

/** Calls the server over HTTP, and holds every answer to the contract. */
export function createClient(
  url: string,
  token?: string,
  { headers, visiblePart = schema => schema }: Options = {},
) {
  const send = (
    endpoint: Pick<Endpoint, 'method' | 'path'>,
    parts?: RequestParts,
  ) =>
    sendRequest({ url, token }, endpoint, {
      ...parts,
      headers: { ...headers, ...parts?.headers },
    });

  /** Returns the body, or rejects with the refusal and its `status`. */
  async function call<E extends Endpoint>(
    endpoint: E,
    parts?: Partial<RequestOf<E>> & RequestParts,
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
    const schema =
      endpoint.response && visiblePart(endpoint.response, endpoint);
    // Parsing drops unknown fields, so equality shows that none leaked.
    deepStrictEqual(reply, schema?.parse(reply));
    return reply as ReplyOf<E>;
  }

  return { url, token, send, call };
}

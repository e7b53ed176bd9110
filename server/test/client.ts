import { deepStrictEqual } from 'node:assert';
import {
  type Endpoint,
  refusalSchema,
  type ReplyOf,
  type RequestOf,
} from '@callmark/contract';
import { type RequestParts, sendRequest } from '@callmark/contract/client';

/** Calls the server over HTTP, and holds every answer to the contract. */
export function createClient(url: string, token?: string) {
  const send = (
    endpoint: Pick<Endpoint, 'method' | 'path'>,
    parts?: RequestParts,
  ) => sendRequest({ url, token }, endpoint, parts);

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
    // Parsing drops unknown fields, so equality shows that none leaked.
    deepStrictEqual(reply, endpoint.response?.parse(reply));
    return reply as ReplyOf<E>;
  }

  return { url, token, send, call };
}

import { type Endpoint, faultsOf, LIMITS } from '@callmark/contract';
import type { Request } from 'express';
import * as z from 'zod';
import { Refusal } from '../refusal';
import { unknownFields } from './unknown-fields';

const MAX_FAULTS = 100;
const NO_FIELDS = z.object({});

/** A misspelt field must not be lost in silence. A phone may be newer than its server, though, so its calls may carry any. */
function isStrict({ access }: Endpoint): boolean {
  return access === 'agency';
}

/** An agency's write is read even if it takes no body, so that whatever was sent can be refused. */
export function hasJsonBody(endpoint: Endpoint): boolean {
  const isWrite = endpoint.method !== 'GET' && !endpoint.upload;
  return Boolean(endpoint.body) || (isWrite && isStrict(endpoint));
}

/** A record may be sent back whole, as it was read: alone, or in a list of a bulk call. */
function recordForms({ body, response }: Endpoint): z.ZodType[] {
  const records = response instanceof z.ZodObject && response.shape.items;
  if (records && body instanceof z.ZodObject) {
    return Object.keys(body.shape).map(name => z.object({ [name]: records }));
  }
  return response ? [response] : [];
}

function parse(
  schema: z.ZodType | undefined,
  value: unknown,
  unknown: string[] = [],
): unknown {
  const result = schema?.safeParse(value);
  if (!result?.error && unknown.length === 0) {
    return result?.data;
  }
  const named = unknown
    .slice(0, MAX_FAULTS)
    .map(path => [path.slice(0, LIMITS.nameLength), 'unknown_field']);
  result?.error?.issues.splice(MAX_FAULTS - named.length);
  throw new Refusal('invalid', {
    faults: {
      ...Object.fromEntries(named),
      ...(result?.error && faultsOf(result.error)),
    },
  });
}

/** Reads a request's parts by the endpoint's schemas, or refuses it as `invalid`. */
export function createValidator(
  endpoint: Endpoint,
): (request: Request) => Record<'params' | 'query' | 'body', unknown> {
  const known = {
    query: [endpoint.query ?? NO_FIELDS],
    body: [endpoint.body ?? NO_FIELDS, ...recordForms(endpoint)],
  };

  function read(request: Request, part: 'query' | 'body'): unknown {
    if (!isStrict(endpoint)) {
      return endpoint[part] && parse(endpoint[part], request[part] ?? {});
    }
    const value: unknown = request[part] ?? {};
    return parse(endpoint[part], value, unknownFields(value, known[part]));
  }

  return request => ({
    params: parse(endpoint.params, request.params),
    query: read(request, 'query'),
    body: read(request, 'body'),
  });
}

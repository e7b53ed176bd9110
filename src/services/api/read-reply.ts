import {
  type Endpoint,
  FILE_TYPES,
  type RefusalBody,
  refusalSchema,
} from '@callmark/contract';
import type { AxiosResponse } from 'axios';
import { Buffer } from 'buffer/index.js';
import * as z from 'zod';
import { RefusalError, UnreachableError } from './errors';

const NO_CONTENT = 204;

/** A later server may have codes and causes that this release does not know. */
const anyRefusal = refusalSchema.extend({
  code: z.string().pipe(refusalSchema.shape.code.catch('wrong_state')),
  cause: refusalSchema.shape.cause.catch('wrong_state'),
});

function jsonOf(data: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(
      typeof data === 'string' ? data : Buffer.from(data).toString(),
    );
  } catch {
    return null;
  }
}

/** Checks only for the first field, because a full check would refuse what a later server adds. */
function resembles(json: object, schema: z.core.$ZodType): boolean {
  if (schema instanceof z.ZodUnion) {
    return schema.options.some(option => resembles(json, option));
  }
  const [field] =
    schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
  return !field || field in json;
}

/** Undefined unless the server refused the request. */
export function refusalIn({
  status,
  data,
}: AxiosResponse<string | ArrayBuffer>): RefusalBody | undefined {
  return status >= 300 ? anyRefusal.safeParse(jsonOf(data)).data : undefined;
}

/**
 * The endpoint's answer, with a file as a data URI. Whatever is neither that
 * nor a refusal came from something in between, such as a captive portal.
 */
export function readReply(
  endpoint: Endpoint,
  response: AxiosResponse<string | ArrayBuffer>,
): unknown {
  const { status, headers, data } = response;
  if (status >= 300) {
    const refusal = refusalIn(response);
    const retryAfterS = Number(headers['retry-after']) || undefined;
    throw refusal
      ? new RefusalError(refusal, status, retryAfterS)
      : new UnreachableError();
  }
  if (endpoint.response) {
    const json = jsonOf(data);
    if (
      json &&
      typeof json === 'object' &&
      resembles(json, endpoint.response)
    ) {
      return json;
    }
  } else if (endpoint.produces) {
    const sent = String(headers['content-type']);
    const type = FILE_TYPES.find(each => sent.startsWith(each));
    if (type && typeof data !== 'string') {
      return `data:${type};base64,${Buffer.from(data).toString('base64')}`;
    }
  } else if (status === NO_CONTENT) {
    return undefined;
  }
  throw new UnreachableError();
}

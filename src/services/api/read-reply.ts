import { type Endpoint, FILE_TYPES, refusalSchema } from '@callmark/contract';
import type { AxiosResponse } from 'axios';
import * as z from 'zod';
import { toBase64, toText } from './bytes';
import { RefusalError, UnreachableError } from './errors';

const NO_CONTENT = 204;

/** A later server may have codes that this release has not heard of. */
const anyRefusal = refusalSchema.extend({
  code: z.string().pipe(refusalSchema.shape.code.catch('wrong_state')),
});

function jsonOf(data: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(typeof data === 'string' ? data : toText(data));
  } catch {
    return null;
  }
}

/** A glance at the first field. A full check would refuse whatever a later server adds. */
function resembles(json: object, schema: z.core.$ZodType): boolean {
  if (schema instanceof z.ZodUnion) {
    return schema.options.some(option => resembles(json, option));
  }
  const [field] =
    schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
  return !field || field in json;
}

/**
 * The endpoint's answer, with a file as a data URI. Whatever is neither that
 * nor a refusal came from something in between, such as a captive portal.
 */
export function readReply(
  endpoint: Endpoint,
  { status, headers, data }: AxiosResponse<string | ArrayBuffer>,
): unknown {
  if (status >= 300) {
    const refusal = anyRefusal.safeParse(jsonOf(data)).data;
    throw refusal ? new RefusalError(refusal, status) : new UnreachableError();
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
      return `data:${type};base64,${toBase64(data)}`;
    }
  } else if (status === NO_CONTENT) {
    return undefined;
  }
  throw new UnreachableError();
}

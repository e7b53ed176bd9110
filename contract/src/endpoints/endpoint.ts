import * as z from 'zod';
import type { RefusalCode } from '../refusals';
import { id, mediaKey } from '../schemas/fields';
import type { AgencyPermission, Permission } from './permissions';

/** The app sends its version in this header, and the server logs it. */
export const APP_VERSION_HEADER = 'callmark-version';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';
/** Nothing, a talent's access token, a staff member's cookie, or either that cookie or the agency's API key. */
export type Access = 'public' | 'talent' | 'staff' | 'agency';

interface Spec {
  summary: string;
  /** For the OpenAPI document. So is `refusals`, which lists only those particular to this call. */
  description?: string;
  refusals?: RefusalCode[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart, with one part named `file`. */
  upload?: true;
  /** The upload is a spreadsheet, and may have a second part named `options`, which is JSON. */
  options?: z.ZodType;
  /** The JSON answer. With neither this nor `produces`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON, or `redirect`. */
  produces?: string;
}

export interface Endpoint extends Spec {
  access: Access;
  permission: Permission;
  method: Method;
  path: string;
}

type Part = 'params' | 'query' | 'body';

/** A body with no required field may be left out. */
type OptionalPart<E> = E extends { body: infer Body }
  ? object extends z.input<Body>
    ? 'body'
    : never
  : never;

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  [P in Exclude<Part, OptionalPart<E>> & keyof E]: z.input<E[P]>;
} & { [P in OptionalPart<E> & keyof E]?: z.input<E[P]> };

/** What the server sees once it is validated. */
export type ParsedOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type BodyOf<E extends { body: z.ZodType }> = z.output<E['body']>;
export type QueryOf<E extends { query: z.ZodType }> = z.output<E['query']>;

export type ReplyOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

type Declared<S extends Spec, A extends Access> = S & {
  access: A;
  permission: Permission;
  method: Method;
  path: string;
};

export function publicEndpoint<S extends Spec>(
  method: Method,
  path: string,
  spec: S,
): Declared<S, 'public'> {
  return { ...spec, method, path, access: 'public', permission: 'none' };
}

export function talentEndpoint<S extends Spec>(
  method: Method,
  path: string,
  spec: S,
): Declared<S, 'talent'> {
  return { ...spec, method, path, access: 'talent', permission: 'own_records' };
}

/** A talent endpoint that their background token may also call. */
export function backgroundEndpoint<S extends Spec>(
  method: Method,
  path: string,
  spec: S,
): Declared<S, 'talent'> {
  return { ...spec, method, path, access: 'talent', permission: 'background' };
}

export function staffEndpoint<S extends Spec>(
  method: Method,
  path: string,
  spec: S,
): Declared<S, 'staff'> {
  return { ...spec, method, path, access: 'staff', permission: 'own_account' };
}

export function agencyEndpoint<
  S extends Spec & { permission: AgencyPermission },
>(method: Method, path: string, spec: S): Declared<S, 'agency'> {
  return { ...spec, method, path, access: 'agency' };
}

export const byId = z.object({ id });
export const byKey = z.object({ key: mediaKey('required') });

export function pathOf(
  endpoint: Pick<Endpoint, 'path'>,
  params: Record<string, unknown> = {},
): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

import {
  type Endpoint,
  type Method,
  type ParsedOf,
  type ReplyOf,
} from '@callmark/contract';
import type { Request, Response, Router } from 'express';
import {
  type AgencyCaller,
  type Authenticators,
  type Caller,
  rightsOf,
  type TalentCaller,
} from '../caller';
import { Refusal } from '../refusal';
import { readJson } from './json-body';
import { type JsonText, toJson } from './json-text';
import { createValidator, hasJsonBody } from './validate';

interface CallerByAccess {
  public: undefined;
  talent: TalentCaller;
  agency: AgencyCaller;
}

type Call<E extends Endpoint> = ParsedOf<E> & {
  caller: CallerByAccess[E['access']];
  /** For an upload, and for an endpoint that `produces` its own answer. */
  request: Request;
  response: Response;
};

export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ReplyOf<E> | JsonText<ReplyOf<E>>>,
) => void;

/** The one wrapper: checks the token and the permission, then validates, then sends what the handler returns. */
export function createRoute(
  router: Router,
  authenticate: Authenticators,
): Route {
  async function identify(
    { access, permission }: Endpoint,
    request: Request,
  ): Promise<Caller | undefined> {
    if (access === 'public') {
      return undefined;
    }
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const caller = token && (await authenticate[access](token));
    if (!caller) {
      throw new Refusal('unauthenticated');
    }
    if (!rightsOf(caller).allows(permission)) {
      throw new Refusal('forbidden');
    }
    return caller;
  }

  return (endpoint, handle) => {
    const method = endpoint.method.toLowerCase() as Lowercase<Method>;
    const validate = createValidator(endpoint);
    router[method](endpoint.path, async (request, response) => {
      const caller = await identify(endpoint, request);
      if (hasJsonBody(endpoint)) {
        await readJson(request, response, caller);
      }
      const reply = await handle({
        caller,
        request,
        response,
        ...validate(request),
      } as Call<typeof endpoint>);

      if (endpoint.response) {
        response.setHeader('Content-Type', 'application/json; charset=utf-8');
        response.end(toJson(reply));
      } else if (!endpoint.produces) {
        response.status(204).end();
      }
    });
  };
}

import {
  type Endpoint,
  type Method,
  type ParsedOf,
  type ReplyOf,
} from '@callmark/contract';
import type { Request, Response, Router } from 'express';
import {
  type AgencyCaller,
  rightsOf,
  type StaffCaller,
  type TalentCaller,
} from '../caller';
import type { Context } from '../context';
import { refuseBeyondRosters } from '../db/event-scope';
import { createIdentify, visibleJson } from './access';
import { readJson } from './json-body';
import type { JsonText } from './json-text';
import { createValidator, hasJsonBody } from './validate';

interface CallerByAccess {
  public: undefined;
  talent: TalentCaller;
  staff: StaffCaller;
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

/** The one wrapper: checks the caller and the permission, then validates, then sends what they may see of the handler's answer. */
export function createRoute(router: Router, context: Context): Route {
  const identify = createIdentify(context);

  return (endpoint, handle) => {
    const method = endpoint.method.toLowerCase() as Lowercase<Method>;
    const validate = createValidator(endpoint);
    router[method](endpoint.path, async (request, response) => {
      const caller = await identify(endpoint, request);
      if (hasJsonBody(endpoint)) {
        await readJson(request, response, caller);
      }
      const parts = validate(request);
      const onlyEventIds = caller && rightsOf(caller).onlyEventIds;
      if (onlyEventIds && endpoint.body) {
        await refuseBeyondRosters(context.db, onlyEventIds, parts.body);
      }
      const reply = await handle({
        caller,
        request,
        response,
        ...parts,
      } as Call<typeof endpoint>);

      if (endpoint.response) {
        // A long call may have sent lines of progress already.
        if (!response.headersSent) {
          response.setHeader('Content-Type', 'application/json; charset=utf-8');
        }
        response.end(visibleJson(endpoint, caller, reply));
      } else if (!endpoint.produces) {
        response.status(204).end();
      }
    });
  };
}

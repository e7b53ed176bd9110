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
import { createIdentify, seesAll, visibleJson } from './access';
import { GzippedJson, sendJson } from './gzipped-json';
import { readJson } from './json-body';
import type { JsonText } from './json-text';
import { allowSlowBody } from './slow-bodies';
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

type Reply<E extends Endpoint> =
  ReplyOf<E> | JsonText<ReplyOf<E>> | GzippedJson<ReplyOf<E>>;

interface RouteOptions {
  /** The handler asks `admission` itself, for those parts of its work that need a turn. */
  takesOwnTurn?: true;
  /** Every phone may make this call at once, so even the check of its token gives way to other calls. */
  comesInCrowds?: true;
}

export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Reply<E>>,
  options?: RouteOptions,
) => void;

/** The one wrapper: checks the caller and the permission, validates, waits for the call's turn, then sends what they may see of the handler's answer. */
export function createRoute(router: Router, context: Context): Route {
  const identify = createIdentify(context);

  return (endpoint, handle, { takesOwnTurn, comesInCrowds } = {}) => {
    const method = endpoint.method.toLowerCase() as Lowercase<Method>;
    const validate = createValidator(endpoint);
    router[method](endpoint.path, async (request, response) => {
      if (comesInCrowds) {
        await context.admission.giveWay();
        // A phone that has given up calls again, and answering both would only lengthen the line.
        if (request.socket.destroyed) {
          return;
        }
      }
      const caller = await identify(endpoint, request);
      if (hasJsonBody(endpoint)) {
        await readJson(request, response, caller);
      } else if (endpoint.upload) {
        allowSlowBody(request);
      }
      const parts = validate(request);
      async function answer(): Promise<unknown> {
        const onlyEventIds = caller && rightsOf(caller).onlyEventIds;
        if (onlyEventIds && endpoint.body) {
          await refuseBeyondRosters(context.db, onlyEventIds, parts.body);
        }
        const call = { caller, request, response, ...parts };
        return handle(call as Call<typeof endpoint>);
      }
      const inTurn =
        !takesOwnTurn && context.admission.turnFor(endpoint, parts.query);
      const reply = await (caller && inTurn
        ? inTurn(caller, answer)
        : answer());

      if (endpoint.response) {
        // A long call may have sent lines of progress already.
        if (!response.headersSent) {
          response.setHeader('Content-Type', 'application/json; charset=utf-8');
        }
        if (
          reply instanceof GzippedJson &&
          request.acceptsEncodings('gzip') &&
          seesAll(endpoint, caller)
        ) {
          response.setHeader('Content-Encoding', 'gzip').end(reply.bytes);
        } else {
          const json =
            reply instanceof GzippedJson ? await reply.unzip() : reply;
          sendJson(request, response, visibleJson(endpoint, caller, json));
        }
      } else if (!endpoint.produces) {
        response.status(204).end();
      }
    });
  };
}

import { randomUUID } from 'node:crypto';
import { agencyEndpoints, APP_VERSION_HEADER } from '@callmark/contract';
import type { Request, RequestHandler, Response } from 'express';
import { type DestinationStream, type Logger, pino } from 'pino';
import { pinoHttp } from 'pino-http';

const MAX_VERSION_LENGTH = 40;

/** A database error's other fields quote the row that it is about. */
function errorFields(error: Error & { code?: unknown }): object {
  return { code: error.code, stack: error.stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: errorFields } }, destination);
}

/** Logs the route's pattern, never the address or headers, which can hold secrets. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // Each open console asks for changes every second.
    customLogLevel: (request, { statusCode }) =>
      request.route?.path === agencyEndpoints.getChanges.path &&
      statusCode === 200
        ? 'debug'
        : 'info',
    genReqId(_request, response) {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    serializers: {
      err: errorFields,
      req: () => undefined,
      res: ({ req, statusCode }: Response) => ({
        method: req.method,
        route: req.route?.path,
        status: statusCode,
        appVersion: req.get(APP_VERSION_HEADER)?.slice(0, MAX_VERSION_LENGTH),
      }),
    },
  });
}

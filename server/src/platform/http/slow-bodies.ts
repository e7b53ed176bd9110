import type { IncomingMessage, Server } from 'node:http';
import { MINUTE_MS } from '@callmark/contract';

export const BODY_LIMITS = {
  /** The app gives up on a file after as long. */
  silenceMs: 2 * MINUTE_MS,
  totalMs: 5 * MINUTE_MS,
};
export type BodyLimits = typeof BODY_LIMITS;

const CHECKS_PER_SILENCE = 8;

const unhurried = new WeakSet<IncomingMessage>();

/** From now on, only silence ends this request. For a known caller's upload. */
export function allowSlowBody(request: IncomingMessage): void {
  unhurried.add(request);
}

function watchBody(request: IncomingMessage, limits: BodyLimits): void {
  const { socket } = request;
  const checkMs = limits.silenceMs / CHECKS_PER_SILENCE;
  let bytesRead = socket.bytesRead;
  let silentChecks = 0;
  let totalMs = 0;

  const timer = setInterval(() => {
    silentChecks = socket.bytesRead === bytesRead ? silentChecks + 1 : 0;
    bytesRead = socket.bytesRead;
    totalMs += checkMs;
    if (request.complete || socket.destroyed) {
      clearInterval(timer);
    } else if (
      silentChecks >= CHECKS_PER_SILENCE ||
      (totalMs >= limits.totalMs && !unhurried.has(request))
    ) {
      socket.destroy();
    }
  }, checkMs).unref();
  request.once('close', () => clearInterval(timer));
}

/** Replaces Node's one deadline for every request, which a large file on a weak signal can never meet. */
export function limitSlowBodies(http: Server, limits: BodyLimits): void {
  http.requestTimeout = 0;
  http.prependListener('request', request => {
    const { headers } = request;
    if (headers['content-length'] ?? headers['transfer-encoding']) {
      watchBody(request, limits);
    }
  });
}

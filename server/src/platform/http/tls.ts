import { readFileSync } from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIPv6 } from 'node:net';
import type { Express, RequestHandler } from 'express';
import { refuseIf } from '../refusal';
import { isLoopback, type Settings, SettingsError } from '../settings';
import { messageClassesFor } from './message-classes';

/** Settings rule out every other way of being reached in the clear. */
function bypassedProxyTls(
  { socket, headers }: IncomingMessage,
  { TLS_CERT, TRUST_PROXY }: Settings,
): boolean {
  if (TLS_CERT || !TRUST_PROXY) {
    return false;
  }
  const peer = socket.remoteAddress ?? '';
  const protocol = headers['x-forwarded-proto'];
  if (protocol === undefined) {
    return !isLoopback(peer);
  }
  const trusted =
    isLoopback(peer) || TRUST_PROXY.check(peer, isIPv6(peer) ? 'ipv6' : 'ipv4');
  return !trusted || !/^(https|wss)\b/i.test(String(protocol));
}

/** A load balancer asks after the server's health directly. */
export function requireTls(settings: Settings): RequestHandler {
  return (request, _response, next) => {
    const plain =
      bypassedProxyTls(request, settings) && request.path !== '/health';
    refuseIf(plain ? 'not_encrypted' : null);
    next();
  };
}

export function createListener(settings: Settings, app: Express): http.Server {
  const { TLS_CERT, TLS_KEY } = settings;
  const classes = messageClassesFor(app);
  if (!TLS_CERT || !TLS_KEY) {
    return http.createServer(classes, app).on('upgrade', (request, socket) => {
      if (bypassedProxyTls(request, settings)) {
        socket.destroy();
      }
    });
  }
  try {
    const pair = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    return https.createServer({ ...classes, ...pair }, app);
  } catch (error) {
    throw new SettingsError(
      `TLS_CERT, TLS_KEY: must be the paths of a PEM certificate and its key (${(error as Error).message})`,
    );
  }
}

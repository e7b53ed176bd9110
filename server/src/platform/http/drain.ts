import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';

const SWEEP_MS = 50;

/**
 * Returns a function that stops listening and lets requests under way finish.
 * `close` alone would also wait for each connection that was busy at that
 * moment, or has yet to send a request, to be hung up by its client.
 */
export function drainable(http: Server): () => Promise<void> {
  const open = new Set<Socket>();
  function track(socket: Socket): void {
    open.add(socket.once('close', () => open.delete(socket)));
  }
  http.on('connection', track).on('secureConnection', track);

  function hangUpIdle(): void {
    http.closeIdleConnections();
    for (const socket of open) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  }

  return async () => {
    http.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const sweeping = setInterval(hangUpIdle, SWEEP_MS);
    await once(http.close(), 'close');
    clearInterval(sweeping);
  };
}

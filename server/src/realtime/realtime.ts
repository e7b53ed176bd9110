import { once } from 'node:events';
import type { Server } from 'node:http';
import { REALTIME } from '@callmark/contract';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Context } from '../context';
import { unwrapped } from '../db/errors';
import { CLOSE, openLine, SOCKET_LIMITS } from './line';
import { listen } from './listener';
import { createSwitchboard } from './switchboard';

/** How long a phone has to answer the goodbye at shutdown. */
const FAREWELL_MS = 1000;

export interface Realtime {
  close: () => Promise<void>;
}

export async function startRealtime(
  http: Server,
  context: Context,
): Promise<Realtime> {
  const switchboard = createSwitchboard(context);
  const stopListening = await listen(context, switchboard);
  const sockets = new WebSocketServer({
    noServer: true,
    path: REALTIME.path,
    maxPayload: SOCKET_LIMITS.frameBytes,
  });

  function answer(socket: WebSocket): void {
    const line = openLine(socket, async token => {
      try {
        const caller = await context.authenticate.talent(token);
        if (!caller) {
          line.close(CLOSE.unauthenticated);
        } else if (socket.readyState === socket.OPEN) {
          const { talentId, sessionId } = caller;
          const phone = { ...line, talentId, sessionId };
          socket.on('close', () => switchboard.remove(phone));
          await switchboard.add(phone);
        }
      } catch (error) {
        context.log.warn({ err: unwrapped(error) }, 'a socket was turned away');
        line.close(CLOSE.tryAgain);
      }
    });
  }

  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, answer),
  );

  return {
    async close() {
      const closed = once(sockets, 'close');
      sockets.close();
      sockets.clients.forEach(socket => socket.close(CLOSE.goingAway));
      const deadline = setTimeout(
        () => sockets.clients.forEach(socket => socket.terminate()),
        FAREWELL_MS,
      );
      await Promise.all([closed, stopListening()]);
      clearTimeout(deadline);
    },
  };
}

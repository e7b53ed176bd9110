import { once } from 'node:events';
import type { Server } from 'node:http';
import { REALTIME } from '@callmark/contract';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Context } from '../../platform/context';
import { unwrapped } from '../../platform/db/errors';
import { listen } from '../../platform/signals/listener';
import { CLOSE, SOCKET_LIMITS, wrapSocket } from './phone-socket';
import { createSocketRegistry } from './socket-registry';

/** How long a phone has to answer the close frame at shutdown. */
const CLOSE_TIMEOUT_MS = 1000;

export interface Realtime {
  close: () => Promise<void>;
}

export async function startRealtime(
  http: Server,
  context: Context,
): Promise<Realtime> {
  const registry = createSocketRegistry(context);
  const stopListening = await listen(context, registry);
  const sockets = new WebSocketServer({
    noServer: true,
    path: REALTIME.path,
    maxPayload: SOCKET_LIMITS.frameBytes,
  });

  function answer(socket: WebSocket): void {
    const phoneSocket = wrapSocket(socket, async token => {
      try {
        const caller = await context.authenticate.talent(token);
        if (!caller) {
          phoneSocket.close(CLOSE.unauthenticated);
        } else if (socket.readyState === socket.OPEN) {
          const { agency, talentId, sessionId } = caller;
          const phone = {
            ...phoneSocket,
            agencyId: agency.id,
            talentId,
            sessionId,
          };
          socket.on('close', () => registry.remove(phone));
          await registry.add(phone);
        }
      } catch (error) {
        context.log.warn({ err: unwrapped(error) }, 'a socket was turned away');
        phoneSocket.close(CLOSE.tryAgain);
      }
    });
  }

  http.on('upgrade', async (request, stream, head) => {
    // Node has stopped listening for its errors, and ws has yet to start.
    stream.on('error', () => {});
    await context.admission.giveWay();
    sockets.handleUpgrade(request, stream, head, answer);
  });

  return {
    async close() {
      registry.stop();
      const closed = once(sockets, 'close');
      sockets.close();
      sockets.clients.forEach(socket => socket.close(CLOSE.goingAway));
      const deadline = setTimeout(
        () => sockets.clients.forEach(socket => socket.terminate()),
        CLOSE_TIMEOUT_MS,
      );
      await Promise.all([closed, stopListening()]);
      clearTimeout(deadline);
    },
  };
}

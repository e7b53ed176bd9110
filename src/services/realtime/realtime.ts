import {
  type AppMessage,
  endpoints,
  REALTIME,
  type RealtimeEvent,
  type ServerMessage,
  serverMessageSchema,
} from '@callmark/contract';
import type { Socket } from '../../device/network';
import { backoffMs, createTimer } from '../clock';
import type { Context } from '../context';

const READY_WITHIN_MS = 15_000;
const LONGEST_WAIT_MS = 20_000;

interface RealtimeListener {
  onEvent: (event: RealtimeEvent) => void;
  /** Something may have happened that no event told of. */
  onGap: () => void;
}

interface Realtime {
  /** Opens a socket now, in place of any that may have gone stale. */
  connect: () => void;
  disconnect: () => void;
}

function parse(text: string): ServerMessage | null {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function createRealtime(
  { device, api, clock, report }: Context,
  listener: RealtimeListener,
): Realtime {
  const url = device.settings.apiUrl.replace(/^http/, 'ws') + REALTIME.path;
  const heartbeat = createTimer(clock);
  /** Either the wait for the server's next word, or the wait to reconnect. */
  const patience = createTimer(clock);
  let socket: Socket | null = null;
  let generation = 0;
  let failures = 0;

  function send(message: AppMessage): void {
    socket?.send(JSON.stringify(message));
  }

  function beat(): void {
    heartbeat.set(REALTIME.heartbeatMs, () => {
      send({ type: 'ping' });
      beat();
    });
  }

  function disconnect(): void {
    generation += 1;
    heartbeat.cancel();
    patience.cancel();
    socket?.close();
    socket = null;
  }

  function reconnectLater(): void {
    disconnect();
    patience.set(backoffMs(clock, ++failures, LONGEST_WAIT_MS), connect);
  }

  /** An ordinary call renews the token, ends the session or finds the app offline. */
  function investigate(): void {
    reconnectLater();
    api.call(endpoints.getProfile, {}).catch(report);
  }

  function hear(text: string): void {
    patience.set(2 * REALTIME.heartbeatMs, investigate);
    const message = parse(text);
    if (!message) {
      listener.onGap();
    } else if (message.type === 'ready') {
      failures = 0;
      beat();
      listener.onGap();
    } else if (message.type !== 'ping') {
      listener.onEvent(message);
    }
  }

  function connect(): void {
    disconnect();
    if (!api.tokens()) {
      return;
    }
    const mine = generation;
    patience.set(READY_WITHIN_MS, reconnectLater);
    socket = device.network.openSocket(url, {
      onOpen() {
        const token = api.tokens()?.accessToken;
        if (mine === generation && token) {
          send({ type: 'auth', token });
        }
      },
      onMessage(text) {
        if (mine === generation) {
          hear(text);
        }
      },
      onClose(code) {
        if (mine === generation) {
          (code === REALTIME.unauthenticated ? investigate : reconnectLater)();
        }
      },
    });
  }

  return { connect, disconnect };
}

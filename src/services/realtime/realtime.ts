import {
  type AppMessage,
  REALTIME,
  type RealtimeEvent,
  type ServerMessage,
  serverMessageSchema,
} from '@callmark/contract';
import type { Socket } from '../../device/network';
import { selectIsOnline } from '../../redux/selectors/connection';
import { backoffMs, createTimer } from '../clock';
import type { Context } from '../context';

const READY_WITHIN_MS = 15_000;
const MAX_WAIT_MS = 20_000;

interface RealtimeListener {
  onEvent: (event: RealtimeEvent) => void;
  /** Something changed that no event told of, or may have, so the app should sync. */
  onMissedEvents: () => void;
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
  { device, api, clock, store }: Context,
  listener: RealtimeListener,
): Realtime {
  const url = device.settings.apiUrl.replace(/^http/, 'ws') + REALTIME.path;
  const heartbeat = createTimer(clock);
  /** Times either the server's next message or the wait before reconnecting. */
  const timeout = createTimer(clock);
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
    timeout.cancel();
    socket?.close();
    socket = null;
  }

  /**
   * A sync then renews a refused token, finds the app offline, or does the
   * socket's job on a network that blocks sockets.
   */
  function reconnectLater(code?: number): void {
    disconnect();
    timeout.set(backoffMs(clock, ++failures, MAX_WAIT_MS), connect);
    const needsSync = code === REALTIME.unauthenticated || failures > 1;
    if (needsSync && selectIsOnline(store.getState())) {
      listener.onMissedEvents();
    }
  }

  function handleMessage(text: string): void {
    timeout.set(2 * REALTIME.heartbeatMs, reconnectLater);
    const message = parse(text);
    if (!message || message.type === 'changed') {
      listener.onMissedEvents();
    } else if (message.type === 'ready') {
      failures = 0;
      beat();
      listener.onMissedEvents();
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
    timeout.set(READY_WITHIN_MS, reconnectLater);
    socket = device.network.openSocket(url, {
      onOpen() {
        const token = api.tokens()?.accessToken;
        if (mine === generation && token) {
          send({ type: 'auth', token });
        }
      },
      onMessage(text) {
        if (mine === generation) {
          handleMessage(text);
        }
      },
      onClose(code) {
        if (mine === generation) {
          reconnectLater(code);
        }
      },
    });
  }

  return { connect, disconnect };
}

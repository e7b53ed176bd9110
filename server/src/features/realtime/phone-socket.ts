import {
  type AppMessage,
  appMessageSchema,
  REALTIME,
  type ServerMessage,
} from '@callmark/contract';
import type { RawData, WebSocket } from 'ws';

export const SOCKET_LIMITS = {
  authMs: 10_000,
  heartbeatMs: REALTIME.heartbeatMs,
  frameBytes: 1024,
  framesPerHeartbeat: 100,
  /** Beyond what the operating system holds for a phone that is not reading. */
  unsentBytes: 256 * 1024,
} as const;

export const CLOSE = {
  goingAway: 1001,
  brokeProtocol: 1008,
  tryAgain: 1013,
  unauthenticated: REALTIME.unauthenticated,
} as const;

/** One phone's socket. */
export interface PhoneSocket {
  send: (message: ServerMessage) => void;
  close: (code: (typeof CLOSE)[keyof typeof CLOSE]) => void;
}

function read(frame: RawData): AppMessage | undefined {
  try {
    return appMessageSchema.parse(JSON.parse(String(frame)));
  } catch {
    return undefined;
  }
}

/** Holds a socket to its limits, and passes on the first token that it sends. */
export function wrapSocket(
  socket: WebSocket,
  onToken: (token: string) => void,
): PhoneSocket {
  let frames = 0;
  let hasToken = false;

  const phoneSocket: PhoneSocket = {
    close: code => socket.close(code),
    send(message) {
      if (socket.bufferedAmount > SOCKET_LIMITS.unsentBytes) {
        socket.terminate();
      } else {
        socket.send(JSON.stringify(message));
      }
    },
  };
  const deadline = setTimeout(
    phoneSocket.close,
    SOCKET_LIMITS.authMs,
    CLOSE.brokeProtocol,
  );
  const silence = setTimeout(
    () => socket.terminate(),
    2 * SOCKET_LIMITS.heartbeatMs,
  );
  const heartbeat = setInterval(() => {
    frames = 0;
    phoneSocket.send({ type: 'ping' });
  }, SOCKET_LIMITS.heartbeatMs);

  function countFrame(): void {
    silence.refresh();
    if (++frames > SOCKET_LIMITS.framesPerHeartbeat) {
      socket.terminate();
    }
  }

  socket.on('ping', countFrame).on('pong', countFrame);
  socket.on('message', frame => {
    countFrame();
    const message = read(frame);
    if (!message) {
      phoneSocket.close(CLOSE.brokeProtocol);
    } else if (message.type === 'auth' && !hasToken) {
      hasToken = true;
      clearTimeout(deadline);
      onToken(message.token);
    }
  });
  // After a bad or oversized frame, ws itself closes with the fitting code.
  socket.on('error', () => {});
  socket.on('close', () => {
    clearTimeout(deadline);
    clearTimeout(silence);
    clearInterval(heartbeat);
  });
  return phoneSocket;
}

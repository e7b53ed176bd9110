import type { Socket, SocketListener } from './network';

const ABNORMAL_CLOSURE = 1006;

/** `Network.openSocket` over the standard WebSocket. */
export function openWebSocket(url: string, listener: SocketListener): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => {
    if (typeof data === 'string') {
      listener.onMessage(data);
    }
  };
  // A close follows every error, so errors need no handler.
  socket.onclose = ({ code }) => listener.onClose(code ?? ABNORMAL_CLOSURE);

  return {
    send: text => {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(text);
      }
    },
    close: () => socket.close(),
  };
}

import { STATUS_BY_CODE, wordRefusal } from '@callmark/contract';
import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {
  Network,
  Socket,
  SocketListener,
} from '../../../src/device/network';
import { openWebSocket } from '../../../src/device/web-socket';
import { changeWorld, readWorld, watchWorld } from '../world';

const CONNECTION_LOST = 1006;

const send = axios.getAdapter('xhr');

function isOnline(): boolean {
  return readWorld().signal === 'online';
}

/** Offline fails at once. Dead Wi-Fi says nothing until the app gives up. */
async function requireSignal(
  config: InternalAxiosRequestConfig,
): Promise<void> {
  const { signal } = readWorld();
  if (signal === 'offline') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  if (signal === 'dead_wifi') {
    await new Promise(giveUp => {
      config.signal?.addEventListener?.('abort', giveUp);
    });
    throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
  }
}

async function adapter(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  await requireSignal(config);
  const { uploadsToFail } = readWorld();
  if (config.data instanceof FormData && uploadsToFail > 0) {
    changeWorld({ uploadsToFail: uploadsToFail - 1 });
    const data = JSON.stringify(wordRefusal('internal', 'en'));
    return {
      status: STATUS_BY_CODE.internal,
      statusText: '',
      headers: {},
      data,
      config,
    };
  }
  // Losing the signal in mid-flight loses the reply, though the server has acted.
  return send(config).finally(() => requireSignal(config));
}

/** No socket outlives a change of signal, but on dead Wi-Fi it only falls silent. */
function openSocket(url: string, listener: SocketListener): Socket {
  let ended = false;
  const real = isOnline()
    ? openWebSocket(url, {
        onOpen: () => (ended ? real?.close() : opened()),
        onMessage: text => !ended && isOnline() && listener.onMessage(text),
        onClose: end,
      })
    : null;
  let open = false;
  const unwatch = watchWorld(
    'signal',
    signal => signal !== 'dead_wifi' && end(CONNECTION_LOST),
  );

  function opened(): void {
    open = true;
    listener.onOpen();
  }

  function end(code: number): void {
    if (!ended) {
      ended = true;
      unwatch();
      // Chromium warns of a socket closed while it connects, so that one closes on opening.
      if (open) {
        real?.close();
      }
      queueMicrotask(() => listener.onClose(code));
    }
  }

  if (readWorld().signal === 'offline') {
    end(CONNECTION_LOST);
  }
  return {
    send: text => !ended && isOnline() && real?.send(text),
    close: () => end(CONNECTION_LOST),
  };
}

export const network: Network = {
  adapter,
  openSocket,
  onConnectivity(listener) {
    let connected = readWorld().signal !== 'offline';
    listener(connected);
    return watchWorld('signal', signal => {
      if (connected !== (signal !== 'offline')) {
        connected = !connected;
        listener(connected);
      }
    });
  },
};

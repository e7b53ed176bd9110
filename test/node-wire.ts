import axios from 'axios';
import { WebSocket } from 'ws';
import type { Wire } from './memory-device';

const http = axios.getAdapter('http');

/** Real HTTP and real sockets, for a memory device in Node. */
export const nodeWire: Wire = {
  adapter: config => http({ ...config, proxy: false, maxRedirects: 0 }),

  openSocket(url, listener) {
    const socket = new WebSocket(url)
      .on('open', listener.onOpen)
      .on('message', data => listener.onMessage(String(data)))
      .on('close', listener.onClose)
      // A close follows every error.
      .on('error', () => {});
    return {
      send: text => socket.send(text, () => {}),
      close: () => socket.close(),
    };
  },
};

import { type RealtimeEvent, serverMessageSchema } from '@callmark/contract';
import type { Device } from '../../src/device/device';

function eventIn(text: string): RealtimeEvent | null {
  const { data } = serverMessageSchema.safeParse(JSON.parse(text));
  return data && 'notification' in data ? data : null;
}

/** Adds a stand-in for a push vendor: a fake token, and the socket's events as its messages. */
export function withSocketPush(device: Device): Device {
  const listeners = new Set<(event: RealtimeEvent) => void>();
  const token = `local-${device.newId()}`;

  return {
    ...device,
    network: {
      ...device.network,
      openSocket: (url, socketListener) =>
        device.network.openSocket(url, {
          ...socketListener,
          onMessage(text) {
            const event = eventIn(text);
            if (event) {
              listeners.forEach(listener => listener(event));
            }
            socketListener.onMessage(text);
          },
        }),
    },
    push: {
      requestPermission: async () =>
        (await device.permissions.request('notifications')) === 'granted',
      getToken: async () => token,
      onMessage(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  };
}

import { EventEmitter, once } from 'node:events';
import { REALTIME } from '@callmark/contract';
import { CLOSE } from '../../server/src/features/realtime/phone-socket';
import type { SocketListener } from '../../src/device/network';
import type { Wire } from '../memory-device';
import { nodeWire } from '../node-wire';
import type { Outages } from './outages';
import type { World } from './world';

const CONNECTION_LOST = 1006;
const READY = 'ready';
const REAL_WAIT_MS = 60_000;

/** A socket to the real server, whose frames are kept until they are asked for. */
function connect(url: string, auth: string) {
  const frames = new Map<string, string>();
  const activity = new EventEmitter();
  let closedWith: number | undefined;
  const socket = nodeWire.openSocket(url, {
    onOpen: () => socket.send(auth),
    onMessage(text) {
      const { type, notification } = JSON.parse(text);
      frames.set(notification?.id ?? type, text);
      activity.emit('change');
    },
    onClose(code) {
      closedWith = code;
      activity.emit('change');
    },
  });
  return {
    close: socket.close,
    /** The frame of this type or notification, or the code with which the server closed instead. */
    async frame(name: string) {
      while (!frames.has(name) && !closedWith) {
        const signal = AbortSignal.timeout(REAL_WAIT_MS);
        await once(activity, 'change', { signal });
      }
      return frames.get(name) ?? closedWith!;
    },
  };
}

/**
 * The app's sockets. The real server checks their tokens and sends their events, which arrive when
 * the seed says. It sends `ping` and `changed` by its own timers, so those two are made here.
 */
export function createSockets(world: World, outages: Outages) {
  const { dice, clock, odds, tell } = world;
  const listening = new Set<ReturnType<typeof open>>();
  let changeIsDue = false;

  function open(url: string, listener: SocketListener) {
    let real: ReturnType<typeof connect> | undefined;
    let alive = true;
    let lastArrival = 0;

    function end() {
      alive = false;
      listening.delete(link);
      real?.close();
    }

    /** A number closes the socket. Frames keep their order, and none is lost alone. */
    function pass(frame: string | number) {
      if (!alive) {
        return;
      }
      const lost = dice.chance(odds.drop);
      if (lost || typeof frame === 'number') {
        tell(`socket: ${lost ? 'lost' : `closed with ${frame}`}`);
        end();
      }
      const delay = dice.below(dice.chance(odds.delay) ? 20_000 : 200);
      lastArrival = Math.max(lastArrival, clock.now() + delay);
      clock.after(lastArrival - clock.now(), () => {
        if (lost) {
          return dice.chance(0.5) && listener.onClose(CONNECTION_LOST);
        }
        return typeof frame === 'number'
          ? listener.onClose(frame)
          : listener.onMessage(frame);
      });
    }

    function beat() {
      if (alive) {
        link.say('ping');
        clock.after(REALTIME.heartbeatMs, beat);
      }
    }

    async function authenticate(auth: string) {
      if (!alive || outages.isDown()) {
        return pass(CLOSE.tryAgain);
      }
      real = connect(url, auth);
      listening.add(link);
      await link.forward(READY);
      clock.after(REALTIME.heartbeatMs, beat);
    }

    const link = {
      say: (type: string) => pass(JSON.stringify({ type })),
      forward: async (name: string) => alive && pass(await real!.frame(name)),
      close: end,
      send(text: string) {
        if (JSON.parse(text).type === 'auth') {
          clock.after(dice.below(200), () => authenticate(text));
        }
      },
    };
    clock.after(dice.below(200), listener.onOpen);
    return link;
  }

  return {
    open: open as Wire['openSocket'],
    closeAll: () => listening.forEach(link => link.close()),
    sayReady: () => listening.forEach(link => link.say(READY)),

    sayChanged() {
      if (!changeIsDue) {
        changeIsDue = true;
        clock.after(1000, () => {
          changeIsDue = false;
          listening.forEach(link => link.say('changed'));
        });
      }
    },

    /** Waits for the server to send these notifications to each open socket. */
    async forward(ids: string[]) {
      for (const link of listening) {
        for (const id of ids) {
          tell('socket: event');
          await link.forward(id);
        }
      }
    },
  };
}

import { setImmediate } from 'node:timers/promises';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { SocketListener } from '../src/device/network';
import type { RootState } from '../src/redux/store/store';
import { createServices } from '../src/services/services';
import { createMemoryDevice } from './memory-device';
import { nodeWire } from './node-wire';
import { createVirtualClock } from './virtual-clock';

type Reply = Pick<AxiosResponse, 'status' | 'data'>;
type Interceptor = (
  pass: () => Promise<Reply>,
  config: InternalAxiosRequestConfig,
) => Reply | Promise<Reply>;

/** The app's services on a memory device and a virtual clock, against a real server. */
export async function startApp(apiUrl: string) {
  const clock = createVirtualClock();
  const interceptors = new Map<string, Interceptor>();
  const onTheWire = new Set<Promise<unknown>>();
  /** Such as `POST /media`. */
  const requests: string[] = [];
  /** These say nothing until a test speaks for them. */
  const sockets: (SocketListener & { sent: unknown[]; closed: boolean })[] = [];

  const { device, phone } = createMemoryDevice({
    apiUrl,
    push: true,
    wire: {
      async adapter(config) {
        const name = `${config.method?.toUpperCase()} ${config.url}`;
        requests.push(name);
        const pass = () => {
          const reply = nodeWire.adapter({ ...config, signal: undefined });
          onTheWire.add(reply);
          return reply.finally(() => onTheWire.delete(reply));
        };
        const answer = interceptors.get(name) ?? interceptors.get('*') ?? pass;
        const reply = await answer(pass, config);
        return { headers: {}, config, ...reply } as AxiosResponse;
      },
      openSocket(_url, listener) {
        const socket = { ...listener, sent: [] as unknown[], closed: false };
        sockets.push(socket);
        return {
          send: text => socket.sent.push(JSON.parse(text)),
          close: () => Object.assign(socket, { closed: true }),
        };
      },
    },
  });

  /** Until the app has nothing more to do without time passing. */
  async function idle() {
    do {
      await Promise.allSettled(onTheWire);
      await setImmediate();
    } while (onTheWire.size > 0);
  }

  /** Takes a request's name, or `*`. Returns the way to undo it. */
  function intercept(name: string, interceptor: Interceptor) {
    interceptors.set(name, interceptor);
    return () => interceptors.delete(name);
  }

  const app = {
    ...createServices(device, clock),
    clock,
    phone,
    requests,
    sockets,
    idle,
    intercept,
    count: (name: string) => requests.filter(each => each === name).length,

    select: <Value, Args extends unknown[]>(
      selector: (state: RootState, ...args: Args) => Value,
      ...args: Args
    ): Value => selector(app.store.getState(), ...args),

    photo: (bytes?: Uint8Array) =>
      device.files.keep(phone.temporaryFile(bytes)),

    async signIn({ login }: { login: { email: string; password: string } }) {
      await app.session.signIn(login);
      await idle();
    },

    async setOnline(online: boolean) {
      phone.setOnline(online);
      await idle();
    },

    async pass(ms: number) {
      const end = clock.now() + ms;
      do {
        await idle();
      } while (await clock.step(end));
      clock.jump(end - clock.now());
    },

    /** The next such request reaches the server, but its reply waits to be released. */
    holdReply(name: string) {
      let release = () => {};
      const released = new Promise<void>(resolve => (release = resolve));
      const undo = intercept(name, pass => {
        undo();
        return pass().finally(() => released);
      });
      return async () => {
        release();
        await idle();
      };
    },

    /** Makes a storage call fail for keys that begin so. Returns the way to fix it. */
    breakStorage(call: 'getItem' | 'setItem' | 'removeItem', prefix: string) {
      const working = device.storage[call];
      const broken = (key: string, value: string) =>
        key.startsWith(prefix)
          ? Promise.reject(new Error('Disk full'))
          : working(key, value);
      Object.assign(device.storage, { [call]: broken });
      return () => Object.assign(device.storage, { [call]: working });
    },

    /** The system ends the app, and later starts it with no screen. Resolves when the app says that it is done. */
    async runClosed(whileClosed?: () => unknown) {
      await idle();
      phone.moveTo('background');
      app.stop();
      await idle();
      await whileClosed?.();
      Object.assign(app, createServices(device, clock));
      await phone.runInBackground();
    },

    async relaunch(whileClosed?: () => unknown) {
      app.stop();
      await idle();
      await whileClosed?.();
      Object.assign(app, createServices(device, clock));
      await app.start();
      await idle();
    },
  };
  await app.start();
  return app;
}

export type RunningApp = Awaited<ReturnType<typeof startApp>>;

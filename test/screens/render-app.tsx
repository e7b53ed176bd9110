import { act, render, userEvent } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Linking, TextInput, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { Device } from '../../src/device/device';
import { createServices, type Services } from '../../src/services/services';
import { createMemoryDevice, type MemoryPhone } from '../memory-device';
import { NOW, profile } from './records';
import { createScriptedServer, type Lists } from './scripted-server';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** A camera that starts at once, and a picker that takes its value as text. */
function withViews(device: Device, phone: MemoryPhone): Device {
  return {
    ...device,
    Camera({ ref, facing, onReady, onError }) {
      const broken = phone.brokenCameras.includes(facing);
      const start = useEffectEvent(broken ? onError : onReady);
      useEffect(() => start(), [facing]);
      useImperativeHandle(ref, () => ({
        capture: async () => phone.temporaryFile(),
      }));
      return <View testID={`${facing}-camera`} />;
    },
    DatePicker: ({ value, onPick }) => (
      <TextInput testID="picker" value={value} onChangeText={onPick} />
    ),
  };
}

let running: Services | undefined;
afterEach(() => running?.stop());

/** Lets time pass, with all that was waiting on it. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

interface Options {
  /** A path from src/navigation/links.ts. */
  at?: string;
  lists?: Lists;
  signedIn?: boolean;
  /** Sets the phone and the server up before the app opens. */
  arrange?: (world: {
    phone: MemoryPhone;
    server: ReturnType<typeof createScriptedServer>['server'];
  }) => void;
  /** What the person did in the launch before this one. */
  earlier?: (services: Services, phone: MemoryPhone) => Promise<unknown>;
}

/** The whole app on a phone in memory, with the clock at `NOW`. */
export async function renderApp({
  at = '',
  lists = {},
  signedIn = true,
  arrange,
  earlier,
}: Options = {}) {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`callmark://${at}`);
  const { server, wire } = createScriptedServer(lists);
  const { device, phone } = createMemoryDevice({ wire, push: true });
  arrange?.({ phone, server });

  if (signedIn) {
    const services = createServices(device);
    const launch = async () => {
      await services.start();
      await services.session.signIn({
        email: profile.email,
        password: 'any password',
      });
      await earlier?.(services, phone);
    };
    await Promise.all([launch(), jest.advanceTimersByTimeAsync(5000)]);
    await Promise.all([services.stop(), jest.advanceTimersByTimeAsync(1000)]);
    jest.setSystemTime(NOW);
  }

  const newServices = () => createServices(withViews(device, phone));
  running = newServices();
  const app = (launches: number, services: Services) => (
    <SafeAreaProvider initialMetrics={METRICS}>
      <App key={launches} services={services} />
    </SafeAreaProvider>
  );
  let launches = 0;
  const view = render(app(launches, running));
  await pass(500);
  await pass(500);

  return {
    phone,
    server,
    user: userEvent.setup({ advanceTimers: pass }),
    async relaunch() {
      running?.stop();
      running = newServices();
      view.rerender(app(++launches, running));
      await pass(500);
      await pass(500);
    },
  };
}

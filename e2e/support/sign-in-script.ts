import { browserDevice } from '../../dev/browser/device/browser-device';
import { createServices } from '../../src/services/services';

/** Runs in the browser. It leaves the phone signed in, by the app's own services and without a screen. */
export async function signIn(login: { email: string; password: string }) {
  const services = createServices({
    ...browserDevice,
    network: {
      ...browserDevice.network,
      openSocket: () => ({ send() {}, close() {} }),
    },
  });
  await services.start();
  await services.session.signIn(login);
  await services.sync.refresh();
  services.stop();
}

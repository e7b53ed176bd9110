import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { BUILD_SETTINGS } from '../../src/device/native/build-settings';
import { serverAddress } from '../../src/device/native/logic/addresses';
import { createNativeDevice } from '../../src/device/native/native-device';
import { createServices } from '../../src/services/services';
import { withSocketPush } from '../push/socket-push';

/** `npm run dev`. The iOS simulator shares localhost, and `npm run android` forwards the port. */
const DEV_SERVER = 'http://localhost:4000';

const device = withSocketPush(
  createNativeDevice(serverAddress(BUILD_SETTINGS.apiUrl || DEV_SERVER)),
);
const services = createServices(device);

function DebugRoot() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => DebugRoot);

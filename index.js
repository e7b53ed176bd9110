import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { BUILD_SETTINGS } from './src/device/native/build-settings';
import { secureServerAddress } from './src/device/native/logic/addresses';
import { createNativeDevice } from './src/device/native/native-device';
import { createServices } from './src/services/services';

const device = createNativeDevice(secureServerAddress(BUILD_SETTINGS.apiUrl));
const services = createServices(device);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);

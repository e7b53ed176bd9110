import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { BUILD_SETTINGS } from './src/device/native/build-settings';
import { secureServerAddress } from './src/device/native/logic/addresses';
import { createNativeDevice } from './src/device/native/native-device';

const device = createNativeDevice(secureServerAddress(BUILD_SETTINGS.apiUrl));

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => Root);

import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Appearance } from './src/components/layout/Appearance';
import type { Device } from './src/device/device';
import { ServicesContext } from './src/hooks/useServices';
import { Root } from './src/navigation/Root';
import { createServices } from './src/services/services';

interface AppProps {
  device: Device;
}

export function App({ device }: AppProps): React.JSX.Element {
  const [services] = useState(() => createServices(device));

  useEffect(() => {
    void services.start();
    return () => {
      void services.stop();
    };
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={services.store}>
            <Appearance>
              <Root />
            </Appearance>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { useEffect, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Appearance } from './src/components/layout/Appearance';
import { ServicesContext } from './src/hooks/useServices';
import { Root } from './src/navigation/Root';
import type { Services } from './src/services/services';

interface AppProps {
  /** They outlive the screens: the system also runs the app with none. */
  services: Services;
}

export function App({ services }: AppProps): React.JSX.Element {
  useEffect(() => {
    void services.start();
  }, [services]);
  const { onShow, shown } = services.agencies;
  const onScreen = useSyncExternalStore(onShow, shown);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={onScreen}>
          <Provider store={onScreen.store}>
            <Appearance>
              <Root />
            </Appearance>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

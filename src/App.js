import { Fragment } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppSwitcherOverlay } from './components/AppSwitcherOverlay';
import { ErrorBoundary } from './containers/ErrorBoundary';
import { MediaAccessProvider } from './containers/MediaAccessProvider';
import { StartupGate } from './containers/StartupGate';
import { i18n } from './i18n';
import { RootNavigator } from './routes/RootNavigator';
import { ServicesContext } from './utils/hooks/useServices';

export function App({ services, store, Wrapper = Fragment }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <StartupGate>
                  <Wrapper>
                    <MediaAccessProvider>
                      <ErrorBoundary>
                        <RootNavigator />
                      </ErrorBoundary>
                    </MediaAccessProvider>
                  </Wrapper>
                </StartupGate>
                <AppSwitcherOverlay />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}

import {ApiProvider} from '@core/api';
import {DeviceProvider} from '@core/device';
import {RootNavigation} from '@navigation/RootNavigation';
import {ErrorBoundary, ToastProvider} from '@shared/components';
import {palette} from '@shared/constants/theme.config';
import {i18n} from '@shared/i18n';
import type {Runtime} from '@store/runtime';
import {selectStartupState} from '@store/startupState';
import {QueryClientProvider} from '@tanstack/react-query';
import {useSyncExternalStore, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

interface AppProps {
  runtime: Runtime;
}

export function App({runtime}: AppProps): ReactNode {
  const {api, device, queryClient, store} = runtime;
  const startupState = useSyncExternalStore(store.subscribe, () =>
    selectStartupState(store.getState()),
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StoreProvider store={store}>
              <QueryClientProvider client={queryClient}>
                <DeviceProvider value={device}>
                  <ApiProvider value={api}>
                    <ErrorBoundary
                      onError={error =>
                        device.crashReporter.reportError(error)
                      }>
                      <ToastProvider>
                        <RootNavigation
                          sync={runtime.getSyncContext()}
                          isSignedOut={startupState === 'signedOut'}
                        />
                      </ToastProvider>
                    </ErrorBoundary>
                  </ApiProvider>
                </DeviceProvider>
              </QueryClientProvider>
            </StoreProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: palette.page},
});

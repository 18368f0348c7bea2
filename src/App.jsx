import './i18n';

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary, FeedbackHost, Splash } from './components';
import { AdaptersContext } from './contexts/AdaptersContext';
import { AuthProvider } from './contexts/AuthContext';
import { FeedbackProvider } from './contexts/FeedbackContext';
import { QueryProvider } from './contexts/QueryProvider';
import { useDeviceStateSync } from './hooks/useConnectivity';
import { RootNavigator } from './navigation/RootNavigator';
import { setApiUrl } from './services/apiClient';

/** `adapters` holds every device capability; docs/architecture.md lists their interfaces. */
export function App({ adapters, apiUrl }) {
  const { SafeAreaProvider, crashReporter, network } = adapters;
  // Set during the first render, because children's effects run before this component's.
  useState(() => setApiUrl(apiUrl));
  useDeviceStateSync(network);

  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary onError={crashReporter.reportError}>
              <FeedbackProvider>
                <AuthProvider fallback={<Splash />}>
                  <QueryProvider fallback={<Splash />}>
                    <RootNavigator />
                  </QueryProvider>
                </AuthProvider>
                <FeedbackHost />
              </FeedbackProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

// The app's screens, over a runtime that an entry point has started.

import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashNotice } from './src/components/CrashNotice';
import { RuntimeContext } from './src/hooks/useRuntime';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Runtime } from './src/runtime';
import { useColors } from './src/theme/useColors';

interface AppProps {
  runtime: Runtime;
}

export function App({ runtime }: AppProps) {
  const colors = useColors();
  const dark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.ground }]}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <ErrorBoundary FallbackComponent={CrashNotice}>
              <RootNavigator />
            </ErrorBoundary>
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

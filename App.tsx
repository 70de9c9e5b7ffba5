import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SaveFailure } from '@/components/common/SaveFailure';
import { ToastHost } from '@/components/common/ToastHost';
import { StudioNavigator } from '@/navigation/StudioNavigator';
import { CrashScreen } from '@/screens/CrashScreen';
import { restorePrefs } from '@/stores/prefsStore';
import { usePalette } from '@/theme';

export function App(): ReactElement {
  const palette = usePalette();
  useEffect(() => {
    restorePrefs().catch(error => console.warn('The default preferences are in use.', error));
  }, []);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.page }]}>
      <SafeAreaProvider>
        <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ToastHost pinned={<SaveFailure />}>
            <StudioNavigator />
          </ToastHost>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

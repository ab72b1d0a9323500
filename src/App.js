import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CrashScreen } from './components/CrashScreen';
import { TextScaleProvider } from './components/TextScaleProvider';
import { ToastHost } from './components/ToastHost';
import { RootStack } from './navigation/RootStack';
import { DataProvider } from './state/DataProvider';
import { colors } from './theme';
import { fontSources } from './theme/fontSources';

/** The whole app. `platform` holds every device service, and an ancestor provides the safe-area insets. */
export function App({ platform }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <DataProvider platform={platform}>
        <TextScaleProvider>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={SplashScreen.hide}
          >
            {(areFontsLoaded || fontError) && <RootStack />}
          </ErrorBoundary>
          <ToastHost />
        </TextScaleProvider>
      </DataProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

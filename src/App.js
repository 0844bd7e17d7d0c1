import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import PaywallSheet from './account/PaywallSheet';
import { AppContext } from './appContext';
import { createStores } from './createStores';
import Navigator from './Navigator';
import Synchronizer from './Synchronizer';
import ErrorScreen from './ui/ErrorScreen';
import SheetProvider from './ui/SheetProvider';
import { colors } from './ui/theme';
import { ToastHost } from './ui/toast';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

preventAutoHideAsync();

function LoadedApp({ services }) {
  const [context, setContext] = useState(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    Promise.all([createStores(services), loadFonts(FONT_FILES)]).then(
      ([stores]) => setContext({ services, stores }),
      showBoundary,
    );
  }, [services, showBoundary]);

  if (!context) return null;
  return (
    <AppContext value={context}>
      <Synchronizer />
      <SheetProvider>
        <Navigator onReady={hideSplashScreen} />
        <PaywallSheet />
      </SheetProvider>
      <ToastHost />
    </AppContext>
  );
}

/** `services` holds api, geo, billing, region, location, directions, MapCanvas and installTiles. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={ErrorScreen} onError={() => hideSplashScreen()}>
          <LoadedApp services={services} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

import './global.css';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './contexts/AppearanceContext';
import { DeviceContext } from './contexts/DeviceContext';
import { DialogProvider } from './contexts/DialogContext';
import { AppStack } from './navigation/AppStack';
import { LockGate } from './navigation/LockGate';
import { CrashScreen } from './screens/CrashScreen';
import { addressBook } from './services/addressBook';
import type { Device } from './services/interfaces/Device';
import { lock } from './services/lock';
import { noStore } from './services/noStore';
import { phone } from './services/phone';
import { printer } from './services/printer';
import { reminders } from './services/reminders';
import { shareText } from './services/shareText';
import { createTestStore } from './services/testStore';
import { createAppStore } from './store/appStore';
import { useAppSelector } from './store/hooks';
import { loadHousehold } from './store/loading';

void preventAutoHideAsync();

function launch(): { device: Device; store: ReturnType<typeof createAppStore> } {
  const billing = __DEV__ || process.env.EXPO_PUBLIC_TEST_STORE === '1' ? createTestStore() : noStore;
  const device: Device = { storage: AsyncStorage, phone, addressBook, reminders, billing, lock, printer, shareText };
  const store = createAppStore(device);
  void store.dispatch(loadHousehold());
  return { device, store };
}

function WhenReady({ children }: { children: ReactNode }): ReactNode {
  // A built app carries the fonts and a browser swaps them in, so only Expo Go ever waits for them.
  const [hasFonts, fontError] = useFonts({ 'Poppins-Regular': Poppins_400Regular, 'Poppins-Medium': Poppins_500Medium });
  const hasData = useAppSelector((state) => state.household.status !== 'loading');
  const isReady = hasData && (hasFonts || fontError !== null || Platform.OS === 'web');
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  return isReady && children;
}

export function App(): ReactNode {
  const [{ device, store }] = useState(launch);
  return (
    <Provider store={store}>
      <DeviceContext value={device}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <WhenReady>
            <AppearanceProvider>
              <ErrorBoundary fallbackRender={(props) => <CrashScreen {...props} />}>
                <LockGate>
                  <DialogProvider>
                    <AppStack />
                  </DialogProvider>
                </LockGate>
              </ErrorBoundary>
            </AppearanceProvider>
          </WhenReady>
        </SafeAreaProvider>
      </DeviceContext>
    </Provider>
  );
}

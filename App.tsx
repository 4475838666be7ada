import './global.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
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
import { beginStartup, endStartup } from './services/startup';
import { createTestStore } from './services/testStore';
import { createAppStore } from './store/appStore';
import { useAppSelector } from './store/hooks';
import { loadHousehold } from './store/loading';

const fontLoading = beginStartup();

function launch(): { device: Device; store: ReturnType<typeof createAppStore> } {
  const billing = __DEV__ || process.env.EXPO_PUBLIC_TEST_STORE === '1' ? createTestStore() : noStore;
  const device: Device = { storage: AsyncStorage, phone, addressBook, reminders, billing, lock, printer, shareText };
  const store = createAppStore(device);
  void store.dispatch(loadHousehold());
  return { device, store };
}

function WhenReady({ children }: { children: ReactNode }): ReactNode {
  const [pendingFonts, setPendingFonts] = useState(fontLoading);
  const hasData = useAppSelector((state) => state.household.status !== 'loading');
  const isReady = hasData && !pendingFonts;
  useEffect(() => void pendingFonts?.catch(console.warn).then(() => setPendingFonts(null)), [pendingFonts]);
  useEffect(() => {
    if (isReady) endStartup();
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

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastProvider } from './src/components/ToastProvider';
import type { Services } from './src/device/services';
import { useBundledFonts } from './src/hooks/useBundledFonts';
import { SessionGate } from './src/navigation/SessionGate';
import { AppearanceProvider } from './src/state/AppearanceState';
import { ServicesContext } from './src/state/ServicesState';
import { SessionProvider } from './src/state/SessionState';

// The session gate hides the splash, once there is a first screen to show.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const fontsReady = useBundledFonts();
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppearanceProvider services={services}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <SessionProvider>
                <ToastProvider>{fontsReady && <SessionGate />}</ToastProvider>
              </SessionProvider>
            </ErrorBoundary>
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

import { Provider as AtomProvider } from 'jotai';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './api/session';
import type { Device } from './device/Device';
import { DeviceContext } from './device/DeviceContext';
import { PendingLinkProvider } from './navigation/PendingLink';
import { SessionRoot } from './SessionRoot';
import { KeyboardAvoidingRoot } from './ui/KeyboardAvoidingRoot';
import { useIsDark } from './ui/theme';

interface AppProps {
  device: Device;
  serverUrl: string;
}

export function App({ device, serverUrl }: AppProps) {
  const isDark = useIsDark();
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <KeyboardAvoidingRoot>
          <AtomProvider>
            <PendingLinkProvider>
              <SessionProvider>
                <SessionRoot serverUrl={serverUrl} />
              </SessionProvider>
            </PendingLinkProvider>
          </AtomProvider>
        </KeyboardAvoidingRoot>
      </SafeAreaProvider>
    </DeviceContext>
  );
}

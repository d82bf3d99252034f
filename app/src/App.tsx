import { Provider as AtomProvider } from 'jotai';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './api/session';
import type { Device } from './device/Device';
import { DeviceContext } from './device/DeviceContext';
import { PendingLinkProvider } from './navigation/PendingLink';
import { SessionRoot } from './SessionRoot';
import { createStyles, useIsDark } from './ui/theme';

interface AppProps {
  device: Device;
  serverUrl: string;
}

export function App({ device, serverUrl }: AppProps) {
  const styles = useStyles();
  const isDark = useIsDark();
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {/* Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad. */}
        <KeyboardAvoidingView behavior="padding" style={styles.app}>
          <AtomProvider>
            <PendingLinkProvider>
              <SessionProvider>
                <SessionRoot serverUrl={serverUrl} />
              </SessionProvider>
            </PendingLinkProvider>
          </AtomProvider>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </DeviceContext>
  );
}

const useStyles = createStyles((colors) => ({
  app: { flex: 1, backgroundColor: colors.background },
}));

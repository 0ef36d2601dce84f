import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogHost } from '@/components/Dialog';
import { GestureRoot } from '@/components/GestureRoot';
import { AboveKeyboard } from '@/components/keyboard';
import { Fill, useSurfaces } from '@/components/layout';
import { TapShield } from '@/components/TapShield';
import { FONT_FILES, SchemeContext } from '@/components/theme';
import { useAppSelector } from '@/src/containers/hooks';
import { SaveWarning } from '@/src/containers/storage/SaveWarning';
import { StorageNotices } from '@/src/containers/storage/StorageNotices';
import { RecoveryScreen } from '@/src/screens/recovery/RecoveryScreen';
import { startApp } from '@/stores/lifecycle';
import { createAppStore } from '@/stores/store';
import type { AppStore } from '@/stores/types';
import { RootStack } from './RootStack';
import { withCrashScreen } from './withCrashScreen';

function Shell(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = useAppSelector((state) => state.session.records.status === 'ready');
  return (
    // The bottom edge belongs to the tab bar or the screen, whichever is lowest.
    <SafeAreaView edges={['top', 'left', 'right']} style={useSurfaces().page} role="main">
      {(fontsLoaded || fontError) && (
        <DialogHost>
          <StorageNotices />
          <Fill>
            {withCrashScreen({ children: isReady ? <RootStack /> : <RecoveryScreen /> })}
            <SaveWarning />
          </Fill>
        </DialogHost>
      )}
    </SafeAreaView>
  );
}

function App({ store }: { store: AppStore }): ReactElement {
  return (
    <Provider store={store}>
      <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
        <GestureRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <AboveKeyboard>
              <Shell />
            </AboveKeyboard>
            <TapShield />
          </SafeAreaProvider>
        </GestureRoot>
      </SchemeContext>
    </Provider>
  );
}

/** The store lives outside React: Android mounts the app again, in the same runtime, when the font size changes. */
export function createApp(): () => ReactElement {
  const store = createAppStore();
  startApp(store);
  return function Root() {
    return <App store={store} />;
  };
}

import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './components/ConfirmHost';
import { CrashNotice } from './components/CrashNotice';
import { DataProvider } from './components/DataProvider';
import { NearbyWatcher } from './components/search/NearbyWatcher';
import { ToastHost } from './components/ToastHost';
import { i18n } from './libs/i18n/i18n';
import { Navigation } from './navigation/Navigation';
import { CrashBoundary } from './services/crash-reports.service';
import { hideSplash } from './services/splash.service';

const renderCrash = ({ resetError }: { resetError: () => void }) => (
  <CrashNotice onRestart={resetError} />
);

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <CrashBoundary fallback={renderCrash} onError={hideSplash}>
            <DataProvider>
              <NearbyWatcher />
              <Navigation />
            </DataProvider>
          </CrashBoundary>
          <ToastHost />
          <ConfirmHost />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

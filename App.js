import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import DialogHost from 'component/dialog/DialogHost';
import FeedbackHost from 'component/feedback/FeedbackHost';
import { DARK_THEME, LIGHT_THEME } from 'constants/paperThemes';
import { DatabaseProvider } from 'context/DatabaseContext';
import { FeedbackProvider } from 'context/FeedbackContext';
import { FormatterProvider } from 'context/FormatterContext';
import { LockBackoffProvider } from 'context/LockBackoffContext';
import { LockProvider } from 'context/LockContext';
import { ServicesProvider } from 'context/ServicesContext';
import { TodayProvider } from 'context/TodayContext';
import AppNavigator from 'navigation/AppNavigator';
import ErrorBoundary from 'screen/app/ErrorBoundary';
import StartupGate from 'screen/app/StartupGate';
import LockGate from 'screen/lock/LockGate';

/** The whole app. `services` holds everything that touches the device; see docs/architecture.md. */
export default function App({ services }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <PaperProvider theme={theme}>
        <ServicesProvider services={services}>
          <DatabaseProvider>
            <StartupGate>
              <LoadedApp />
            </StartupGate>
          </DatabaseProvider>
        </ServicesProvider>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp() {
  return (
    <TodayProvider>
      <FormatterProvider>
        <LockProvider>
          <LockBackoffProvider>
            <LockGate>
              <FeedbackProvider>
                <ErrorBoundary>
                  <DialogHost>
                    <AppNavigator />
                    <FeedbackHost />
                  </DialogHost>
                </ErrorBoundary>
              </FeedbackProvider>
            </LockGate>
          </LockBackoffProvider>
        </LockProvider>
      </FormatterProvider>
    </TodayProvider>
  );
}

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import AndroidDatePicker from 'services/device/AndroidDatePicker';
import { crypto } from 'services/device/crypto';
import { files } from 'services/device/files';
import { haptics } from 'services/device/haptics';
import IosDatePicker from 'services/device/IosDatePicker';
import { locale } from 'services/device/locale';
import { print } from 'services/device/print';
import { screenPrivacy } from 'services/device/screenPrivacy';
import { share } from 'services/device/share';
import { store } from 'services/device/store';
import { timeZone } from 'services/device/timeZone';

import App from './App';

const services = {
  store,
  files,
  share,
  print,
  crypto,
  haptics,
  screenPrivacy,
  locale,
  timeZone,
  splash: { hide: SplashScreen.hide },
  DatePicker: Platform.select({ android: AndroidDatePicker, ios: IosDatePicker }),
};

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

// App hides the splash screen when it is ready to draw.
SplashScreen.preventAutoHideAsync();
registerRootComponent(Root);

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Fragment, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import Button from 'component/button/Button';
import Logo from 'component/icon/Logo';
import ErrorScreen from 'component/layout/ErrorScreen';
import Gradient from 'component/layout/Gradient';
import { FONTS } from 'constants/tokens';
import { useDatabase } from 'context/DatabaseContext';
import { useServices } from 'context/ServicesContext';

const FONT_ASSETS = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.extraBold]: Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Renders its children once the fonts and the data have loaded, and anew after all is deleted. */
export default function StartupGate({ children }) {
  const { files, splash } = useServices();
  const { status, eraseCount, database } = useDatabase();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    // Shared files outlive their share sheet. If this fails, the next export or launch tries again.
    files.clearCache().catch(() => {});
  }, [files]);

  useEffect(() => {
    if (!isLoading) splash.hide();
  }, [isLoading, splash]);

  if (isLoading) {
    return (
      <Gradient style={styles.splash}>
        <Logo size={96} />
      </Gradient>
    );
  }
  if (status === 'read_failed') {
    return (
      <ErrorScreen
        icon="file-tray-outline"
        title="Your data could not be read"
        message="Nothing has been changed. Try again, and restart your phone if this keeps happening."
      >
        <Button label="Retry" onPress={database.loadData} />
      </ErrorScreen>
    );
  }
  if (status === 'newer_version') {
    return (
      <ErrorScreen
        icon="arrow-up-circle-outline"
        title="Update Offscope to continue"
        message="Your data was saved by a newer version of Offscope. It has not been changed, and opens again once you update."
      />
    );
  }
  return <Fragment key={eraseCount}>{children}</Fragment>;
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

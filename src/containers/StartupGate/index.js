import { AmaticSC_700Bold } from '@expo-google-fonts/amatic-sc/700Bold';
import { SourceSans3_300Light } from '@expo-google-fonts/source-sans-3/300Light';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectSessionStatus } from '../../selectors/session';
import { useServices } from '../../utils/hooks/useServices';

const FONTS = {
  AmaticSC_700Bold,
  SourceSans3_300Light,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
  SourceSans3_700Bold,
};

/** Leaves the splash screen up until the fonts and the stored session have loaded. */
export function StartupGate({ children }) {
  const { display } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestoring = useSelector(selectSessionStatus) === 'restoring';
  const isReady = !isRestoring && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) {
      display.hideSplashScreen();
    }
  }, [display, isReady]);

  return isReady ? children : null;
}

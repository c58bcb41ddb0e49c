import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Uniwind } from 'uniwind';

import { FONT_ASSETS } from '@/constants/fonts';
import { loadLaunchState, loadUserState, type Stores } from '@/stores/create-stores';

/** Loads fonts and stored state behind the splash screen. Returns true once the app can render. */
export function useLaunch(stores: Stores): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadLaunchState(stores).finally(() => {
      // Otherwise the first render would use the system's theme.
      Uniwind.setTheme(stores.settings.getState().settings.theme);
      setIsStateLoaded(true);
    });
  }, [stores]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    void loadUserState(stores);
  }, [isReady, stores]);

  return isReady;
}

import { DefaultTheme, type Theme } from '@react-navigation/native';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { Uniwind, useUniwind } from 'uniwind';

import { useThemeColor } from '@/hooks/use-theme-color';
import { useSettingsStore } from '@/stores/stores-context';

/** Applies the user's theme to styles and the root view, and returns it for React Navigation. */
export function useNavigationTheme(): Theme {
  const themeSetting = useSettingsStore((state) => state.settings.theme);
  const dark = useUniwind().theme === 'dark';
  const background = useThemeColor('background');

  useLayoutEffect(() => {
    Uniwind.setTheme(themeSetting);
  }, [themeSetting]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );
}

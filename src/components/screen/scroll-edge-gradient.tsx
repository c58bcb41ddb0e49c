import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColor } from '@/hooks/use-theme-color';

export const SCROLL_EDGE_HEIGHT = 12;

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SCROLL_EDGE_HEIGHT,
    pointerEvents: 'none',
  },
});

/** Fades its scrolling child into the background at the top and bottom edges. */
export function ScrollEdgeGradient({ children }: PropsWithChildren): ReactElement {
  const opaque = useThemeColor('background');
  const transparent = `${opaque}00`;
  return (
    <View className="flex-1">
      {children}
      <LinearGradient colors={[opaque, transparent]} style={[styles.edge, { top: 0 }]} />
      <LinearGradient colors={[transparent, opaque]} style={[styles.edge, { bottom: 0 }]} />
    </View>
  );
}

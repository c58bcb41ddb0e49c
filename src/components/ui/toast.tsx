import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';

import { Icon } from './icon';
import { Text } from './text';

const VISIBLE_DURATION_MS = 5000;
/** A toast often accompanies a navigation, so only one that comes later than this dismisses it. */
const NAVIGATION_GRACE_PERIOD_MS = 2000;
/** Points above the safe area, which clear a footer and the tab bar together. */
const BOTTOM_OFFSET = 152;
/** Points above the keyboard, which clear a compact footer. */
const KEYBOARD_OFFSET = 76;
const ICON_BY_KIND = { success: 'check', info: 'info', failure: 'triangle-alert' } as const;

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});

type ToastKind = keyof typeof ICON_BY_KIND;
type ShowToast = (message: string, kind: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);
const HideToastContext = createContext<(() => void) | undefined>(undefined);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

/** Hides the current toast when the caller mounts, so that the toast does not cover it. */
export function useHideToastOnMount(): void {
  const hideToast = use(HideToastContext);
  useEffect(() => hideToast?.(), [hideToast]);
}

/** Shows one toast at a time, above the footer and the keyboard. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>((message, kind) => setToast({ message, kind }), []);
  const hideToast = useCallback(() => setToast(null), []);
  const navigation = use(NavigationContainerRefContext);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    const startTime = performance.now();
    let routeKey = navigation?.getCurrentRoute()?.key;
    const unsubscribe = navigation?.addListener('state', () => {
      const previousRouteKey = routeKey;
      routeKey = navigation.getCurrentRoute()?.key;
      if (routeKey === previousRouteKey) return;
      if (performance.now() - startTime > NAVIGATION_GRACE_PERIOD_MS) hideToast();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [hideToast, navigation, toast]);

  return (
    <ToastContext value={showToast}>
      <HideToastContext value={hideToast}>{children}</HideToastContext>
      <KeyboardStickyView
        offset={{ opened: bottom - KEYBOARD_OFFSET }}
        style={[styles.container, { bottom }]}
      >
        {toast && (
          <Animated.View
            entering={FadeIn.duration(DURATION_MS.medium)}
            exiting={FadeOut.duration(DURATION_MS.short)}
            style={CONTENT_COLUMN_STYLE}
          >
            <View
              role="alert"
              className="flex-row gap-3 border border-border bg-popover p-4 shadow-lg"
            >
              <Icon
                name={ICON_BY_KIND[toast.kind]}
                color={toast.kind === 'failure' ? 'destructive' : 'primary'}
              />
              <Text variant="caption" className="flex-1">
                {toast.message}
              </Text>
            </View>
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

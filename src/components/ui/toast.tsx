import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';

import { Icon } from './icon';
import { Text } from './text';

const VISIBLE_DURATION_MS = 5000;
const HEADER_HEIGHT = 64;
const ICON_BY_KIND = { success: 'check', info: 'info', failure: 'triangle-alert' } as const;

type ToastKind = keyof typeof ICON_BY_KIND;
type ShowToast = (message: string, kind: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

/** Shows one toast at a time, beneath the header, where no keyboard can cover it. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>((message, kind) => setToast({ message, kind }), []);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View className="pointer-events-none absolute inset-x-0" style={{ top }}>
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
      </View>
    </ToastContext>
  );
}

import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, GUTTER } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useThemeColor } from '@/hooks/use-theme-color';

const ANIMATION = { duration: DURATION_MS.long, easing: Easing.out(Easing.cubic) };
const MAX_HEIGHT_RATIO = 0.85;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet: a drag, the backdrop or Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** When false there is no backdrop, and the screen behind stays interactive. */
  isModal?: boolean;
  /** False where the content has vertical gestures of its own. The handle still drags. */
  isContentDraggable?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function OpenSheet({
  onClose,
  children,
  isModal = true,
  isContentDraggable = true,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    // The modal also reports the closing animation that follows unmounting, when the ref is null.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      enableContentPanningGesture={isContentDraggable}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      onDismiss={handleDismiss}
      backdropComponent={isModal ? Backdrop : undefined}
      backgroundStyle={{
        backgroundColor: useThemeColor('popover'),
        borderColor: useThemeColor('border'),
        borderTopWidth: 1,
        borderRadius: 0,
      }}
      handleIndicatorStyle={{
        backgroundColor: useThemeColor('muted-foreground'),
        borderRadius: 0,
        height: 3,
        width: 36,
      }}
    >
      <BottomSheetScrollView>
        <View
          aria-modal={isModal}
          onAccessibilityEscape={onClose}
          className="pt-3"
          style={[CONTENT_COLUMN_STYLE, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet sized to its content. Children render in a portal, outside the screen's route. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

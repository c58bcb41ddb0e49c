import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';

import { Pressable } from './pressable';
import { useAccessibilityModal } from './sheet-provider';
import { useHideToastOnMount } from './toast';

const ANIMATION = { duration: DURATION_MS.long, easing: Easing.out(Easing.cubic) };
const MAX_HEIGHT_RATIO = 0.85;
const BOTTOM_PADDING = 16;

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'box-none' } });

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet: a drag, the handle, the backdrop or going back. */
  onClose: () => void;
  children: ReactNode;
  /** When false there is no backdrop, and the screen behind stays interactive. */
  isModal?: boolean;
  /** False where the content has vertical gestures of its own. The handle still drags. */
  isContentDraggable?: boolean;
}

/** Not accessible: a screen reader would tap its centre, which a tall sheet's buttons cover. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0" style={styles.backdrop}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="pointer-events-none border-t border-border bg-popover" style={style} />;
}

function Handle(): ReactElement {
  const { close } = useBottomSheet();
  return (
    <Pressable aria-label="Dismiss" onPress={close} className="h-11 items-center pt-3">
      <View className="h-[3px] w-9 bg-muted-foreground" />
    </Pressable>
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
  useAccessibilityModal(isModal);
  useHideToastOnMount();

  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    // Unmounting alone leaves the sheet in its portal if it has not started to open.
    return () => sheet?.dismiss();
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
      accessibilityRole={null}
      accessibilityLabel={null}
      enableContentPanningGesture={isContentDraggable}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      onDismiss={handleDismiss}
      backdropComponent={isModal ? Backdrop : undefined}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          collapsable={false}
          style={[CONTENT_COLUMN_STYLE, { paddingBottom: insets.bottom + BOTTOM_PADDING }]}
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

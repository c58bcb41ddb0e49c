import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

const ModalCountContext = createContext<((delta: number) => void) | null>(null);

/** Hides the provider's children from screen readers while the caller is mounted with `isModal`. */
export function useAccessibilityModal(isModal: boolean): void {
  const adjustModalCount = use(ModalCountContext);
  if (!adjustModalCount) throw new Error('Sheet requires a SheetProvider ancestor.');

  useEffect(() => {
    if (!isModal) return;
    adjustModalCount(1);
    return () => adjustModalCount(-1);
  }, [adjustModalCount, isModal]);
}

/** Renders every Sheet above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [modalCount, adjustModalCount] = useReducer((count, delta: number) => count + delta, 0);
  return (
    <ModalCountContext value={adjustModalCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native screens whenever aria-hidden changed. */}
        <View collapsable={false} aria-hidden={modalCount > 0} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </ModalCountContext>
  );
}

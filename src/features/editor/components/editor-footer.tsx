import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useBottomInset } from '@/components/screen/use-bottom-inset';
import { PrimaryButton } from '@/components/ui/primary-button';
import { CONTENT_COLUMN_STYLE } from '@/constants/layout';

import type { Editor } from '../hooks/use-editor';
import { EditorStatusLine } from './editor-status-line';

interface EditorFooterProps {
  editor: Editor;
  onAnalyze: () => void;
  /** Reports the height that stays visible above the keyboard. */
  onHeightChange: (height: number) => void;
}

export function EditorFooter({
  editor: { store, status },
  onAnalyze,
  onHeightChange,
}: EditorFooterProps): ReactElement {
  const bottomInset = useBottomInset();
  const hasWords = useStore(store, (state) => state.wordCount > 0);
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View className="border-t border-border bg-background" style={{ paddingBottom: bottomInset }}>
        <View
          onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
          className="flex-row items-center gap-4 py-2.5"
          style={CONTENT_COLUMN_STYLE}
        >
          <EditorStatusLine store={store} status={status} />
          <PrimaryButton size="compact" label="Analyse" disabled={!hasWords} onPress={onAnalyze} />
        </View>
      </View>
    </KeyboardStickyView>
  );
}

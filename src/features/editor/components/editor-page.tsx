import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { ScrollEdgeGradient } from '@/components/screen/scroll-edge-gradient';
import { useScrollPadding } from '@/components/screen/use-scroll-padding';
import type { TextInputRef } from '@/components/ui/text-input';
import type { PhraseAnchor } from '@/navigation/routes';
import type { DraftInput } from '@/stores/drafts-store';

import type { EditorStore } from '../editor-store';
import { usePhraseSelection } from '../hooks/use-phrase-selection';
import { BodyInput } from './body-input';
import { SetupHeader } from './setup-header';
import { TextHeightProbe } from './text-height-probe';
import { TitleInput } from './title-input';

/** Points between the caret and the footer. */
const CARET_MARGIN = 32;
/** Points from the top of the page to a selected phrase, which keeps it above any keyboard. */
const PHRASE_TOP_OFFSET = 120;

interface EditorPageProps {
  store: EditorStore;
  initialDraft: DraftInput;
  selectedPhrase: PhraseAnchor | undefined;
  footerHeight: number;
  onFocusChange: (isFocused: boolean) => void;
}

/** The scrolling part of the editor. Its header and title scroll away with the text. */
export function EditorPage({
  store,
  initialDraft,
  selectedPhrase,
  footerHeight,
  onFocusChange,
}: EditorPageProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const bodyInputRef = useRef<TextInputRef>(null);
  const [isHeaderExpanded, setIsHeaderExpanded] = useState(initialDraft.body === '');
  const [headerHeight, setHeaderHeight] = useState(0);
  const { phraseRange, confirmFocus, releaseSelection } = usePhraseSelection(
    store,
    selectedPhrase,
    bodyInputRef,
  );

  function handleFocus(): void {
    confirmFocus();
    // An empty draft keeps its whole prompt in view.
    if (store.getState().body !== '') setIsHeaderExpanded(false);
    onFocusChange(true);
  }

  function handleBlur(): void {
    onFocusChange(false);
  }

  function scrollToPhrase(precedingTextHeight: number): void {
    const y = Math.max(0, headerHeight + precedingTextHeight - PHRASE_TOP_OFFSET);
    scrollViewRef.current?.scrollTo({ y, animated: false });
    releaseSelection();
  }

  return (
    <ScrollEdgeGradient>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        extraKeyboardSpace={CARET_MARGIN}
        disableScrollOnKeyboardHide
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useScrollPadding(), { flexGrow: 1 }]}
      >
        <View
          className="pb-2"
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <SetupHeader
            setup={initialDraft}
            isExpanded={isHeaderExpanded}
            onToggle={() => setIsHeaderExpanded(!isHeaderExpanded)}
          />
          <TitleInput
            store={store}
            onFocus={handleFocus}
            onBlur={handleBlur}
            onSubmitEditing={() => bodyInputRef.current?.focus()}
          />
        </View>
        <View className="grow">
          <BodyInput
            ref={bodyInputRef}
            store={store}
            autoFocus={initialDraft.body === ''}
            selection={phraseRange}
            onFocus={handleFocus}
            onBlur={handleBlur}
          />
          {phraseRange && headerHeight > 0 && (
            <TextHeightProbe
              text={store.getState().body.slice(0, phraseRange.start + 1)}
              onMeasure={scrollToPhrase}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
    </ScrollEdgeGradient>
  );
}

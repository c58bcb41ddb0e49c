import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type RefObject } from 'react';

import type { TextInputRef } from '@/components/ui/text-input';
import { useShowToast } from '@/components/ui/toast';
import type { PhraseAnchor, RootScreenProps } from '@/navigation/routes';
import { locatePhrase } from '@/utils/locate-phrase';
import type { TextRange } from '@/utils/text-diff';

import type { EditorStore } from '../editor-store';

interface PhraseSelection {
  /** The range that the input must select, until `releaseSelection` is called. */
  phraseRange: TextRange | undefined;
  releaseSelection(): void;
  /** Call when an input reports that it has focus. */
  confirmFocus(): void;
}

/** Consumes the route's `selectedPhrase`: focuses the input on it, or reports that it has gone. */
export function usePhraseSelection(
  store: EditorStore,
  selectedPhrase: PhraseAnchor | undefined,
  inputRef: RefObject<TextInputRef | null>,
): PhraseSelection {
  const navigation = useNavigation<RootScreenProps<'Editor'>['navigation']>();
  const showToast = useShowToast();
  const isFocusPendingRef = useRef(false);
  const phraseRange = useMemo(
    () => selectedPhrase && locatePhrase(store.getState().body, selectedPhrase),
    [selectedPhrase, store],
  );

  useEffect(() => {
    if (phraseRange) {
      isFocusPendingRef.current = !inputRef.current?.isFocused();
      inputRef.current?.focus();
    } else if (selectedPhrase) {
      showToast('That phrase has gone from the draft.', 'info');
      navigation.setParams({ selectedPhrase: undefined });
    }
  }, [inputRef, navigation, phraseRange, selectedPhrase, showToast]);

  // A native input can refuse focus while its screen is still in transition.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!isFocusPendingRef.current || data.closing) return;
        isFocusPendingRef.current = false;
        // React Native ignores a second focus() unless blur() comes between.
        inputRef.current?.blur();
        inputRef.current?.focus();
      }),
    [inputRef, navigation],
  );

  return {
    phraseRange,
    confirmFocus: () => {
      isFocusPendingRef.current = false;
    },
    releaseSelection: () => navigation.setParams({ selectedPhrase: undefined }),
  };
}

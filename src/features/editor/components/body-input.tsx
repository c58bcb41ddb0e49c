import type { ReactElement, Ref } from 'react';
import { useStore } from 'zustand';

import { TextInput, type TextInputRef } from '@/components/ui/text-input';
import type { TextRange } from '@/utils/text-diff';

import type { EditorStore } from '../editor-store';

interface BodyInputProps {
  ref: Ref<TextInputRef>;
  store: EditorStore;
  autoFocus: boolean;
  /** Undefined except while a phrase is being selected, so that the platform owns the caret. */
  selection: TextRange | undefined;
  onFocus: () => void;
  onBlur: () => void;
}

export function BodyInput({ store, ...props }: BodyInputProps): ReactElement {
  const body = useStore(store, (state) => state.body);
  const { setBody, setSelection } = store.getState();
  return (
    <TextInput
      aria-label="Draft text"
      placeholder="Begin anywhere."
      variant="reading"
      multiline
      scrollEnabled={false}
      // Yields a drag to the scroll view, so that scrolling does not open the keyboard.
      rejectResponderTermination={false}
      value={body}
      onChangeText={setBody}
      onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      className="field-sizing-content grow"
      {...props}
    />
  );
}

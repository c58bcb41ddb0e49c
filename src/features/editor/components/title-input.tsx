import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TextInput } from '@/components/ui/text-input';

import type { EditorStore } from '../editor-store';

const MAX_TITLE_LENGTH = 200;

interface TitleInputProps {
  store: EditorStore;
  onFocus: () => void;
  onBlur: () => void;
  onSubmitEditing: () => void;
}

export function TitleInput({ store, ...props }: TitleInputProps): ReactElement {
  const title = useStore(store, (state) => state.title);
  return (
    <TextInput
      aria-label="Title"
      placeholder="Title"
      variant="title"
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      enterKeyHint="next"
      autoCapitalize="words"
      maxLength={MAX_TITLE_LENGTH}
      maxFontSizeMultiplier={1.4}
      value={title}
      onChangeText={store.getState().setTitle}
      className="field-sizing-content min-h-11 pt-1.5 pb-1"
      {...props}
    />
  );
}

import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { TextInput } from '@/components/ui/text-input';
import { formatCount } from '@/utils/format-count';

import type { PassageInput } from '../../hooks/use-passage-input';
import { MAX_PASTE_LENGTH } from '../../utils/passage-length';

const HINT_TONES = {
  empty: 'muted',
  too_short: 'primary',
  valid: 'muted',
  too_long: 'destructive',
} as const;

interface PassageFieldProps {
  label: string;
  input: PassageInput;
  isKeyboardVisible: boolean;
}

export function PassageField({ label, input, isKeyboardVisible }: PassageFieldProps): ReactElement {
  return (
    <View className="grow border border-border bg-card">
      <View className="flex-row items-center gap-4 border-b border-border px-4">
        <Text variant="label" tone="primary" numberOfLines={1} className="flex-1">
          {label}
        </Text>
        {input.canUndo && <TextButton label="Undo" tone="muted" onPress={input.undoReplacement} />}
        {!isKeyboardVisible && input.text !== '' && (
          <TextButton label="Clear" tone="muted" onPress={input.clearText} />
        )}
        <TextButton label="Paste" onPress={input.pasteText} />
        {isKeyboardVisible && (
          <TextButton label="Done" tone="primary" onPress={() => Keyboard.dismiss()} />
        )}
      </View>
      <TextInput
        multiline
        aria-label="Passage"
        accessibilityHint={input.length.hint}
        variant="reading"
        placeholder="Paste a passage of your own prose. You will be told which phrases fail, and why."
        // The platform cuts an enormous paste short; the one extra character lets it be refused.
        maxLength={MAX_PASTE_LENGTH + 1}
        value={input.text}
        onChangeText={input.changeText}
        className="h-20 grow px-4 py-3"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 border-t border-border px-4 py-3">
        <Text variant="control">{formatCount(input.wordCount, 'word')}</Text>
        <Text variant="footnote" tone={HINT_TONES[input.length.status]}>
          {input.length.hint}
        </Text>
      </View>
    </View>
  );
}

import { useState, type ReactElement } from 'react';

import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenList } from '@/components/screen/screen-list';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN_STYLE } from '@/constants/layout';

import type { TextSelection } from '../hooks/use-text-selection';
import { getRangeText, MAX_CARD_LENGTH } from '../utils/card-text';
import { isInRange } from '../utils/text-selection';
import { SentenceRow } from './sentence-row';

interface SentencePickerProps {
  selection: TextSelection;
  onDone: () => void;
}

export function SentencePicker({ selection, onDone }: SentencePickerProps): ReactElement {
  const { source, range, selectedText, pressSegment } = selection;
  const [initialScrollIndex] = useState(range.firstIndex > 0 ? range.firstIndex - 1 : undefined);
  return (
    <>
      <Text variant="caption" tone="muted" className="pt-2" style={CONTENT_COLUMN_STYLE}>
        Tap a sentence, then add those beside it.
      </Text>
      <ScreenList
        data={source.segments}
        initialScrollIndex={initialScrollIndex}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ index }) => (
          <SentenceRow
            text={getRangeText(source, { firstIndex: index, lastIndex: index })}
            isSelected={isInRange(range, index)}
            onPress={() => pressSegment(index)}
          />
        )}
      />
      <ScreenFooter>
        <Text variant="label" tone="muted" aria-live="polite" className="text-center">
          {`${selectedText.length} of ${MAX_CARD_LENGTH} characters`}
        </Text>
        <PrimaryButton label="Use this text" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

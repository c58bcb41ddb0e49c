import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MAX_WORD_COUNT, MIN_WORD_COUNT } from '@/constants/analysis';
import { countWords } from '@/utils/count-words';
import { formatCount, formatNumber } from '@/utils/format-count';

import { splitIntoPassages, type DraftPassage } from '../utils/split-into-passages';
import { ExcerptCard } from './excerpt-card';

interface PassagePickerProps {
  body: string;
  selectedText: string;
  onSelect: (passage: string) => void;
}

function formatParagraphRange({ firstParagraphNumber, lastParagraphNumber }: DraftPassage): string {
  return firstParagraphNumber === lastParagraphNumber
    ? `From paragraph ${firstParagraphNumber}`
    : `Paragraphs ${firstParagraphNumber} to ${lastParagraphNumber}`;
}

export function PassagePicker({ body, selectedText, onSelect }: PassagePickerProps): ReactElement {
  const passages = useMemo(() => splitIntoPassages(body), [body]);
  const selectedWordCount = countWords(selectedText);
  const isSelectionValid =
    selectedWordCount >= MIN_WORD_COUNT && selectedWordCount <= MAX_WORD_COUNT;
  const selectionHint =
    selectedWordCount > 0
      ? `Your selection has ${formatCount(selectedWordCount, 'word')}.`
      : 'Take a run of paragraphs, or select text in the draft first.';
  return (
    <View className="gap-2">
      <Text role="heading" variant="title">
        Choose a passage
      </Text>
      <Text tone="muted" className="mb-3">
        An analysis reads {MIN_WORD_COUNT} to {formatNumber(MAX_WORD_COUNT)} words. {selectionHint}
      </Text>
      {isSelectionValid && (
        <ExcerptCard
          label="Your selection"
          text={selectedText}
          wordCount={selectedWordCount}
          onPress={() => onSelect(selectedText)}
        />
      )}
      {passages.map((passage, index) => (
        <ExcerptCard
          key={index}
          label={formatParagraphRange(passage)}
          text={passage.text}
          wordCount={passage.wordCount}
          onPress={() => onSelect(passage.text)}
        />
      ))}
    </View>
  );
}

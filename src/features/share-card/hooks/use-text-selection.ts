import { useMemo, useState } from 'react';

import { useShowToast } from '@/components/ui/toast';

import {
  getRangeText,
  MAX_CARD_LENGTH,
  segmentText,
  type SegmentedText,
  type SegmentRange,
} from '../utils/card-text';
import { getDefaultRange, toggleSegment } from '../utils/text-selection';

export interface TextSelection {
  source: SegmentedText;
  range: SegmentRange;
  selectedText: string;
  /** Whether the source is longer than a card holds. */
  isChoiceNeeded: boolean;
  pressSegment: (index: number) => void;
}

export function useTextSelection(text: string): TextSelection {
  const showToast = useShowToast();
  const source = useMemo(() => segmentText(text), [text]);
  const [range, setRange] = useState(() => getDefaultRange(source));

  function pressSegment(index: number): void {
    const nextRange = toggleSegment(source, range, index);
    if (!nextRange) showToast('Too long together, so the card now starts here.', 'info');
    setRange(nextRange ?? { firstIndex: index, lastIndex: index });
  }

  return {
    source,
    range,
    selectedText: getRangeText(source, range),
    isChoiceNeeded: source.text.length > MAX_CARD_LENGTH,
    pressSegment,
  };
}

import { getStringAsync } from 'expo-clipboard';
import { useMemo, useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { MAX_WORD_COUNT } from '@/constants/analysis';
import { countWords } from '@/utils/count-words';
import { formatCount } from '@/utils/format-count';

import { checkPassageLength, MAX_PASTE_LENGTH, type PassageLength } from '../utils/passage-length';

const OVERSIZED_PASTE_MESSAGE = `That is far too long to paste. Copy a passage of up to ${formatCount(MAX_WORD_COUNT, 'word')}.`;

export interface PassageInput {
  text: string;
  wordCount: number;
  length: PassageLength;
  /** True after Paste or Clear has replaced text, until the next edit. */
  canUndo: boolean;
  changeText(text: string): void;
  pasteText(): Promise<void>;
  clearText(): void;
  undoReplacement(): void;
}

export function usePassageInput(initialText: string): PassageInput {
  const showToast = useShowToast();
  const [{ text, replacedText }, setValue] = useState({ text: initialText, replacedText: '' });
  const wordCount = useMemo(() => countWords(text), [text]);

  function applyText(nextText: string, textToRestore: string = ''): void {
    if (nextText.length > MAX_PASTE_LENGTH) return showToast(OVERSIZED_PASTE_MESSAGE, 'failure');
    setValue({ text: nextText, replacedText: textToRestore });
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText.trim() === '') showToast('Nothing to paste. Copy a passage first.', 'info');
    else if (clipboardText !== text) applyText(clipboardText, text);
  }

  return {
    text,
    wordCount,
    length: checkPassageLength(wordCount),
    canUndo: replacedText !== '',
    changeText: (nextText) => applyText(nextText),
    pasteText,
    clearText: () => applyText('', text),
    undoReplacement: () => applyText(replacedText),
  };
}

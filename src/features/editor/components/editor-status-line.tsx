import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format-count';

import type { Editor } from '../hooks/use-editor';
import { STATUS_LABELS } from '../utils/editor-messages';
import { isSaveFailure } from '../utils/editor-status';

export function EditorStatusLine({
  store,
  status,
}: Pick<Editor, 'store' | 'status'>): ReactElement {
  const wordCount = useStore(store, (state) => state.wordCount);
  return (
    <Text
      variant="caption"
      tone={isSaveFailure(status) ? 'destructive' : 'muted'}
      maxFontSizeMultiplier={1.4}
      className="flex-1 tabular-nums"
    >
      {formatCount(wordCount, 'word')} · {STATUS_LABELS[status]}
    </Text>
  );
}

import { useState, type ReactElement } from 'react';

import type { PhraseAnchor } from '@/navigation/routes';
import type { DraftInput } from '@/stores/drafts-store';

import { useEditor } from '../hooks/use-editor';
import { useEditorActions } from '../hooks/use-editor-actions';
import { useExitGuard } from '../hooks/use-exit-guard';
import { ActionSheets } from './action-sheets';
import { EditorFooter } from './editor-footer';
import { EditorHeader } from './editor-header';
import { EditorPage } from './editor-page';
import { ExitSheet } from './exit-sheet';

interface DraftEditorProps {
  initialDraft: DraftInput;
  selectedPhrase: PhraseAnchor | undefined;
}

export function DraftEditor({ initialDraft, selectedPhrase }: DraftEditorProps): ReactElement {
  const [isInputFocused, setIsInputFocused] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const editor = useEditor(initialDraft);
  const actions = useEditorActions(editor);
  const guard = useExitGuard(editor, isInputFocused);
  return (
    <>
      <EditorHeader
        onOpenFindings={actions.openFindings}
        onOpenMenu={() => actions.openSheet('menu')}
      />
      <EditorPage
        store={editor.store}
        initialDraft={initialDraft}
        selectedPhrase={selectedPhrase}
        footerHeight={footerHeight}
        onFocusChange={setIsInputFocused}
      />
      <EditorFooter
        editor={editor}
        onAnalyze={actions.analyzeDraft}
        onHeightChange={setFooterHeight}
      />
      <ActionSheets actions={actions} />
      <ExitSheet guard={guard} />
    </>
  );
}

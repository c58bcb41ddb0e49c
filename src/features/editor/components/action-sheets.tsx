import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

import type { EditorActions } from '../hooks/use-editor-actions';
import { isBlank } from '../utils/editor-status';
import { DeleteDraftSheet } from './delete-draft-sheet';
import { PassagePicker } from './passage-picker';

export function ActionSheets({ actions }: { actions: EditorActions }): ReactElement | null {
  if (!actions.sheet) return null;
  const { kind, body, selectedText } = actions.sheet;
  const sharedText = selectedText || body.trim();
  return (
    <>
      <Sheet isOpen={kind === 'menu'} onClose={actions.closeSheet}>
        <ListRow
          icon="share"
          label="Share card"
          description={selectedText ? 'From the selected text' : 'From a passage of this draft'}
          disabled={isBlank(sharedText)}
          onPress={() => actions.shareText(sharedText)}
        />
        <ListRow
          icon="history"
          label="Earlier versions"
          description="Read or restore what was here before"
          onPress={actions.openVersions}
        />
        <ListRow
          isDestructive
          icon="trash"
          label="Delete"
          onPress={() => actions.openSheet('deletion')}
        />
      </Sheet>
      <Sheet isOpen={kind === 'passages'} onClose={actions.closeSheet}>
        <PassagePicker body={body} selectedText={selectedText} onSelect={actions.analyzePassage} />
      </Sheet>
      <DeleteDraftSheet
        isOpen={kind === 'deletion'}
        onConfirm={actions.deleteDraft}
        onClose={actions.closeSheet}
      />
    </>
  );
}

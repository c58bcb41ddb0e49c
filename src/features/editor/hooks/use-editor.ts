import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useShowToast } from '@/components/ui/toast';
import { useAutosave } from '@/hooks/use-autosave';
import type { DraftInput } from '@/stores/drafts-store';
import { useStores } from '@/stores/stores-context';

import { createEditorStore, type EditorStore } from '../editor-store';
import { SAVE_FAILURE_MESSAGES } from '../utils/editor-messages';
import {
  getContentStatus,
  getEditorStatus,
  isSaveFailure,
  type EditorStatus,
} from '../utils/editor-status';

export interface Editor {
  draftId: string;
  store: EditorStore;
  status: EditorStatus;
  /** Resolves to false if the write failed. */
  flushChanges(): Promise<boolean>;
}

/** Creates the editor's store and saves it. The caller renders again only when `status` changes. */
export function useEditor(initialDraft: DraftInput): Editor {
  const { drafts } = useStores();
  const showToast = useShowToast();
  const [store] = useState(() => createEditorStore(initialDraft, drafts.getState()));
  const { saveState, markChanged, flushChanges } = useAutosave(store.getState().saveChanges);
  const status = getEditorStatus(useStore(store, getContentStatus), saveState);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.title !== previousState.title || state.body !== previousState.body) markChanged();
      }),
    [markChanged, store],
  );

  useEffect(() => {
    if (isSaveFailure(status)) showToast(SAVE_FAILURE_MESSAGES[status], 'failure');
  }, [showToast, status]);

  return { draftId: initialDraft.id, store, status, flushChanges };
}

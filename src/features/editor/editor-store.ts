import { createStore, type StoreApi } from 'zustand';

import { RecordTooLargeError } from '@/services/storage/record-type';
import type { DraftInput, DraftsState } from '@/stores/drafts-store';
import { countWords } from '@/utils/count-words';
import { createTaskQueue } from '@/utils/create-task-queue';
import { isLargeDeletion, type TextRange } from '@/utils/text-diff';

import { isBlank } from './utils/editor-status';
import { getWordCountDelta } from './utils/get-word-count-delta';

interface EditorState {
  title: string;
  body: string;
  wordCount: number;
  selection: TextRange;
  /** False for a new draft until its first save. */
  isStored: boolean;
  isDeleted: boolean;
  setTitle(title: string): void;
  setBody(body: string): void;
  setSelection(selection: TextRange): void;
  /** Rejects when a write fails. A blank body never replaces the stored one. */
  saveChanges(): Promise<void>;
  deleteDraft(): Promise<void>;
}

export type EditorStore = StoreApi<EditorState>;

/** The text of one open editor. It is separate from the app's stores, which no keystroke reaches. */
export function createEditorStore(
  initialDraft: DraftInput,
  drafts: Pick<DraftsState, 'saveDraft' | 'deleteDraft'>,
): EditorStore {
  let savedDraft = initialDraft;
  /** The body before each unsaved large deletion. Saving these in order makes each a version. */
  const pendingBodies: string[] = [];
  // A save waits for a deletion, and is skipped only if the deletion succeeded.
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => {
    async function saveBody(body: string): Promise<void> {
      const { title, isDeleted } = get();
      const draft = { ...savedDraft, title, body: isBlank(body) ? savedDraft.body : body };
      const isUnchanged = draft.title === savedDraft.title && draft.body === savedDraft.body;
      if (isDeleted || isUnchanged || isBlank(draft.body)) return;
      await drafts.saveDraft(draft);
      savedDraft = draft;
      set({ isStored: true });
    }

    return {
      title: initialDraft.title,
      body: initialDraft.body,
      wordCount: countWords(initialDraft.body),
      selection: { start: 0, end: 0 },
      isStored: !isBlank(initialDraft.body),
      isDeleted: false,

      setTitle: (title) => set({ title: title.replace(/[\r\n]+/g, ' ') }),

      setBody: (body) => {
        const { body: previousBody, wordCount } = get();
        if (isLargeDeletion(previousBody, body)) pendingBodies.push(previousBody);
        set({ body, wordCount: wordCount + getWordCountDelta(previousBody, body) });
      },

      setSelection: (selection) => set({ selection }),

      saveChanges: () =>
        enqueueTask(async () => {
          const { body } = get();
          for (const pendingBody of [...pendingBodies]) {
            await saveBody(pendingBody).catch((error: unknown) => {
              // Deleting text is the remedy for an oversized draft, so that body is skipped.
              if (!(error instanceof RecordTooLargeError)) throw error;
            });
            pendingBodies.shift();
          }
          await saveBody(body);
        }),

      deleteDraft: () =>
        enqueueTask(async () => {
          await drafts.deleteDraft(initialDraft.id);
          set({ isDeleted: true });
        }),
    };
  });
}

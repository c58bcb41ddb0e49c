import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import type { PhraseAnchor, RootNavigation } from '@/navigation/routes';
import type { Finding } from '@/services/api/types';
import type { Analysis } from '@/services/storage/records/analysis';
import { useStores } from '@/stores/stores-context';
import { createTaskQueue } from '@/utils/create-task-queue';
import { createPhraseAnchor } from '@/utils/locate-phrase';

import { useCreateDraft } from './use-create-draft';
import { useDraftTitle } from './use-draft-title';

/** Each action first makes a draft of the passage if the analysis has none. */
interface LinkedDraft {
  title: string | undefined;
  saveAsDraft(): void;
  openDraft(): void;
  fixInDraft(finding: Finding): void;
}

export function useLinkedDraft({ id, draftId, passage }: Analysis): LinkedDraft {
  const navigation = useNavigation<RootNavigation>();
  const showToast = useShowToast();
  const createDraft = useCreateDraft();
  const { analyses, dismissals, drafts } = useStores();
  // A second tap waits for the first, and so finds the draft that the first created.
  const [enqueueTask] = useState(createTaskQueue);

  /** Whether the nearest editor beneath this screen holds the draft. */
  function isOpenInEditor(linkedId: string): boolean {
    const params = navigation.getState().routes.findLast(({ name }) => name === 'Editor')?.params;
    return params !== undefined && 'draftId' in params && params.draftId === linkedId;
  }

  /** A new draft whose first save failed exists only in its editor. */
  async function hasDraft(linkedId: string): Promise<boolean> {
    if (isOpenInEditor(linkedId)) return true;
    return (await drafts.getState().readDraft(linkedId)).status !== 'missing';
  }

  async function findOrCreateDraft(): Promise<string | undefined> {
    const linkedId = analyses.getState().analysesById[id]?.draftId;
    if (linkedId && (await hasDraft(linkedId))) return linkedId;
    const createdId = await createDraft(passage);
    if (!createdId) return undefined;
    const { loadDismissals, updateDismissals } = dismissals.getState();
    const ownDismissals = await loadDismissals(linkedId ?? id);
    // The draft is usable even if its dismissals cannot be copied.
    await updateDismissals(createdId, () => ownDismissals).catch(() => undefined);
    await analyses.getState().updateAnalysis(id, { draftId: createdId, isDraftExcerpt: false });
    showToast('Saved as a new draft, with this analysis.', 'success');
    return createdId;
  }

  async function openEditor(selectedPhrase?: PhraseAnchor): Promise<void> {
    const linkedId = await enqueueTask(findOrCreateDraft);
    if (!linkedId) return;
    // Popping to the editor of another draft would replace its text without its exit check.
    const pop = isOpenInEditor(linkedId);
    navigation.navigate('Editor', { draftId: linkedId, selectedPhrase }, { pop });
  }

  return {
    title: useDraftTitle(draftId),
    saveAsDraft: () => void enqueueTask(findOrCreateDraft),
    openDraft: () => void openEditor(),
    fixInDraft: (finding) => void openEditor(createPhraseAnchor(passage, finding)),
  };
}

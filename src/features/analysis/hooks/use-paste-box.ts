import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { useAutosave } from '@/hooks/use-autosave';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import type { RootNavigation } from '@/navigation/routes';
import { usePasteBoxStore } from '@/stores/stores-context';

import { useCreateDraft } from './use-create-draft';
import { usePassageInput, type PassageInput } from './use-passage-input';
import { useSubmission, type Submission } from './use-submission';

interface PasteBox {
  input: PassageInput;
  submission: Submission;
  openAsDraft(): Promise<void>;
}

/** The paste box, which is saved as a draft is, and also on Submit. */
export function usePasteBox(initialText: string): PasteBox {
  const navigation = useNavigation<RootNavigation>();
  const showToast = useShowToast();
  const createDraft = useCreateDraft();
  const saveText = usePasteBoxStore((state) => state.saveText);
  const input = usePassageInput(initialText);
  const isChanged = usePasteBoxStore((state) => state.isUnsaved || state.text !== input.text);
  const { saveState, markChanged, flushChanges } = useAutosave(() => saveText(input.text));
  const submission = useSubmission({ passage: input.text });

  useEffect(() => {
    if (isChanged) markChanged();
  }, [input.text, isChanged, markChanged]);

  useEffect(() => {
    if (saveState !== 'failed') return;
    showToast('The passage could not be saved. Free some space on this phone.', 'failure');
  }, [saveState, showToast]);

  async function submitPassage(): Promise<void> {
    await Promise.all([flushChanges(), submission.submitPassage()]);
  }

  async function openAsDraft(): Promise<void> {
    await flushChanges();
    const draftId = await createDraft(input.text);
    if (draftId) navigation.replace('Editor', { draftId });
  }

  return {
    input,
    submission: { ...submission, submitPassage },
    openAsDraft: useExclusiveTask(openAsDraft),
  };
}

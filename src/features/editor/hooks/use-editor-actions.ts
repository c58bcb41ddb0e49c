import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useShowToast } from '@/components/ui/toast';
import { MAX_WORD_COUNT } from '@/constants/analysis';
import { useAnalysesStore } from '@/stores/stores-context';

import { useDraftDeletion } from './use-draft-deletion';
import type { Editor } from './use-editor';

/** The text is captured as the sheet opens, because dismissing the keyboard can clear a selection. */
interface EditorSheet {
  kind: 'menu' | 'passages' | 'deletion';
  body: string;
  selectedText: string;
}

export interface EditorActions {
  sheet: EditorSheet | undefined;
  openSheet(kind: EditorSheet['kind']): void;
  closeSheet(): void;
  analyzeDraft(): void;
  analyzePassage(passage: string): void;
  /** Opens the latest analysis. Undefined if the draft has none. */
  openFindings: (() => void) | undefined;
  shareText(text: string): void;
  openVersions(): void;
  deleteDraft(): void;
}

export function useEditorActions({ draftId, store, flushChanges }: Editor): EditorActions {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [sheet, setSheet] = useState<EditorSheet>();
  const latestAnalysisId = useAnalysesStore(
    (state) =>
      state.summaries.find((summary) => summary.draftId === draftId && summary.status === 'done')
        ?.id,
  );
  const deleteDraftAndExit = useDraftDeletion(store.getState().deleteDraft, navigation.goBack);

  function openSheet(kind: EditorSheet['kind']): void {
    const { body, selection } = store.getState();
    setSheet({ kind, body, selectedText: body.substring(selection.start, selection.end).trim() });
  }

  function closeSheet(): void {
    setSheet(undefined);
  }

  /** After a failed write, the editor keeps the text beneath the next screen and retries. */
  async function prepareNavigation(): Promise<void> {
    closeSheet();
    Keyboard.dismiss();
    await flushChanges();
  }

  async function analyzePassage(passage: string): Promise<void> {
    await prepareNavigation();
    navigation.navigate('Analyse', { draftId, passage });
  }

  async function openAnalysis(analysisId: string): Promise<void> {
    await prepareNavigation();
    navigation.navigate('AnalysisResult', { analysisId }, { pop: true });
  }

  function analyzeDraft(): void {
    const { body, wordCount } = store.getState();
    if (wordCount > MAX_WORD_COUNT) openSheet('passages');
    else void analyzePassage(body);
  }

  function shareText(text: string): void {
    closeSheet();
    const attribution = store.getState().title.trim() || undefined;
    navigation.navigate('ShareCard', {
      text,
      label: 'From a draft',
      attribution,
      artworkSeed: draftId,
    });
  }

  /** Restoring reloads the editor, so unsaved text must be stored first. */
  async function openVersions(): Promise<void> {
    closeSheet();
    if (await flushChanges()) navigation.navigate('DraftVersions', { draftId });
    else showToast('Earlier versions open once this draft is saved.', 'failure');
  }

  function deleteDraft(): void {
    closeSheet();
    deleteDraftAndExit();
  }

  return {
    sheet,
    openSheet,
    closeSheet,
    analyzeDraft,
    analyzePassage,
    openFindings: latestAnalysisId ? () => void openAnalysis(latestAnalysisId) : undefined,
    shareText,
    openVersions,
    deleteDraft,
  };
}

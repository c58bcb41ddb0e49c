import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import type { RootNavigation } from '@/navigation/routes';
import { useAnalysesStore, useDeviceStore, useStores } from '@/stores/stores-context';

import { findOrCreateAnalysis, type AnalysisInput } from '../run-analysis';
import { getSubmissionState, type SubmissionState } from '../utils/get-submission-state';
import { useStartAnalysis } from './use-start-analysis';

export interface Submission {
  state: SubmissionState;
  /** The passage of the last attempt, which is stored with its analysis. */
  submittedPassage: string | undefined;
  submitPassage(): Promise<void>;
}

/** Submits `input`, and opens the result when it arrives. */
export function useSubmission(input: AnalysisInput): Submission {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const stores = useStores();
  const startAnalysis = useStartAnalysis();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const [attemptId, setAttemptId] = useState<string>();
  const attempt = useAnalysesStore((state) =>
    attemptId ? state.analysesById[attemptId] : undefined,
  );
  const openedIdRef = useRef<string>(undefined);

  useEffect(() => {
    if (!isFocused || attempt?.status !== 'done' || openedIdRef.current === attempt.id) return;
    openedIdRef.current = attempt.id;
    // Back from a draft's result returns to the editor; from a pasted passage's, to the paste box.
    if (input.draftId) navigation.replace('AnalysisResult', { analysisId: attempt.id });
    else navigation.navigate('AnalysisResult', { analysisId: attempt.id });
  }, [attempt, input.draftId, isFocused, navigation]);

  async function submitPassage(): Promise<void> {
    Keyboard.dismiss();
    const analysis = await findOrCreateAnalysis(stores, input);
    setAttemptId(analysis.id);
    await startAnalysis(analysis);
  }

  return {
    state: getSubmissionState(input.passage, attempt, isOnline),
    submittedPassage: attempt?.passage,
    submitPassage: useExclusiveTask(submitPassage),
  };
}

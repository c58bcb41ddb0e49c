import { useEffect, useState } from 'react';

import type { Analysis } from '@/services/storage/records/analysis';
import { useAnalysesStore, useStores } from '@/stores/stores-context';

type StoredAnalysis =
  | { status: 'loading' | 'missing'; analysis?: undefined }
  | { status: Analysis['status']; analysis: Analysis };

/** Loads an analysis with its dismissals, and follows its changes. */
export function useStoredAnalysis(id: string): StoredAnalysis {
  const { analyses, dismissals } = useStores();
  const analysis = useAnalysesStore((state) => state.analysesById[id]);
  const [loadedId, setLoadedId] = useState<string>();

  useEffect(() => {
    async function loadRecords(): Promise<void> {
      const loadedAnalysis = await analyses.getState().loadAnalysis(id);
      await dismissals.getState().loadDismissals(loadedAnalysis?.draftId ?? id);
      setLoadedId(id);
    }
    void loadRecords();
  }, [analyses, dismissals, id]);

  if (loadedId !== id) return { status: 'loading' };
  return analysis ? { status: analysis.status, analysis } : { status: 'missing' };
}

import { useEffect, useMemo } from 'react';

import type { AnalysisSummary } from '@/services/storage/records/analysis';
import { useAnalysesStore, useDismissalsStore, useStores } from '@/stores/stores-context';

import { createResultFindings, excludeDismissed } from '../utils/result-sections';

/** The readable findings that are not dismissed. The analysis is read only if some may be. */
export function useFindingCount({ id, draftId, findingCount }: AnalysisSummary): number {
  const stores = useStores();
  const ownerId = draftId ?? id;
  const analysis = useAnalysesStore((state) => state.analysesById[id]);
  const dismissals = useDismissalsStore((state) => state.dismissalsByOwnerId[ownerId]);

  useEffect(() => {
    async function loadRecords(): Promise<void> {
      const loadedDismissals = await stores.dismissals.getState().loadDismissals(ownerId);
      if (loadedDismissals.length > 0) await stores.analyses.getState().loadAnalysis(id);
    }
    void loadRecords();
  }, [id, ownerId, stores]);

  return useMemo(() => {
    if (!analysis || !dismissals?.length) return findingCount;
    return excludeDismissed(createResultFindings(analysis, dismissals)).length;
  }, [analysis, dismissals, findingCount]);
}

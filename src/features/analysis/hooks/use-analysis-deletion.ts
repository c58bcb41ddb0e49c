import { useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { useAnalysesStore } from '@/stores/stores-context';

interface AnalysisDeletion {
  isConfirming: boolean;
  requestDeletion(id: string): void;
  confirmDeletion(): void;
  cancelDeletion(): void;
}

export function useAnalysisDeletion(): AnalysisDeletion {
  const showToast = useShowToast();
  const deleteAnalysis = useAnalysesStore((state) => state.deleteAnalysis);
  const [requestedId, setRequestedId] = useState<string>();

  function confirmDeletion(): void {
    if (!requestedId) return;
    setRequestedId(undefined);
    deleteAnalysis(requestedId).catch(() =>
      showToast('The analysis could not be deleted. Try again.', 'failure'),
    );
  }

  return {
    isConfirming: requestedId !== undefined,
    requestDeletion: setRequestedId,
    confirmDeletion,
    cancelDeletion: () => setRequestedId(undefined),
  };
}

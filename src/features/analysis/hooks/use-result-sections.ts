import { useMemo } from 'react';

import { useShowToast } from '@/components/ui/toast';
import type { Analysis } from '@/services/storage/records/analysis';
import { useDismissalsStore } from '@/stores/stores-context';

import { addAnchor, createAnchor } from '../utils/finding-anchors';
import { createSections, type ResultFinding, type ResultSection } from '../utils/result-sections';
import { useRevisedBody } from './use-revised-body';

interface ResultSections {
  sections: ResultSection[];
  toggleDismissal(finding: ResultFinding): void;
}

export function useResultSections(analysis: Analysis): ResultSections {
  const showToast = useShowToast();
  const ownerId = analysis.draftId ?? analysis.id;
  const dismissals = useDismissalsStore((state) => state.dismissalsByOwnerId[ownerId]);
  const updateDismissals = useDismissalsStore((state) => state.updateDismissals);
  const draftBody = useRevisedBody(analysis);
  const sections = useMemo(
    () => createSections(analysis, dismissals ?? [], draftBody),
    [analysis, dismissals, draftBody],
  );

  function toggleDismissal(finding: ResultFinding): void {
    updateDismissals(ownerId, (current) =>
      finding.dismissal
        ? current.filter((dismissal) => dismissal !== finding.dismissal)
        : addAnchor(current, createAnchor(analysis.passage, finding)),
    ).catch(() => showToast('That could not be saved. Free some space on this phone.', 'failure'));
  }

  return { sections, toggleDismissal };
}

import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { ScreenList } from '@/components/screen/screen-list';
import { useAnalysesStore } from '@/stores/stores-context';

import { useAnalysisDeletion } from '../hooks/use-analysis-deletion';
import { AnalysisRow } from './analysis-row';

export function AnalysisHistory({ header }: { header?: ReactElement }): ReactElement {
  const summaries = useAnalysesStore((state) => state.summaries);
  const deletion = useAnalysisDeletion();
  return (
    <>
      <ScreenList
        data={summaries}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <AnalysisRow summary={item} onDelete={deletion.requestDeletion} />
        )}
      />
      <ConfirmationSheet
        isOpen={deletion.isConfirming}
        title="Delete this analysis?"
        message="Its findings and its copy of the passage go for good. Your drafts are not changed."
        confirmLabel="Delete"
        onConfirm={deletion.confirmDeletion}
        onClose={deletion.cancelDeletion}
      />
    </>
  );
}

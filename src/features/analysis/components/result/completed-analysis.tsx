import type { ReactElement } from 'react';

import { ScreenFooter } from '@/components/screen/screen-footer';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { PrimaryButton } from '@/components/ui/primary-button';
import type { Analysis } from '@/services/storage/records/analysis';

import { useLinkedDraft } from '../../hooks/use-linked-draft';
import { useResultSections } from '../../hooks/use-result-sections';
import { useUnlock } from '../../hooks/use-unlock';
import { RemainingCount } from '../remaining-count';
import { ComparisonSummary } from './comparison-summary';
import { ResultLayout } from './result-layout';
import { UnsavedNotice } from './unsaved-notice';

export function CompletedAnalysis({ analysis }: { analysis: Analysis }): ReactElement {
  const { passage, metrics, comparison } = analysis;
  const { sections, toggleDismissal } = useResultSections(analysis);
  const { offer, isRunning, unlockResult } = useUnlock(analysis);
  const draft = useLinkedDraft(analysis);

  const headerAction = draft.title ? (
    <IconButton
      icon="bookmark-check"
      color="primary"
      label="Open draft"
      onPress={draft.openDraft}
    />
  ) : (
    <IconButton icon="bookmark" label="Save as a draft" onPress={draft.saveAsDraft} />
  );
  const listHeader = (
    <>
      <UnsavedNotice analysis={analysis} />
      {comparison && <ComparisonSummary comparison={comparison} sections={sections} />}
    </>
  );
  const subscribeAction = offer?.kind === 'subscribe' && (
    <>
      <PrimaryButton label={offer.label} onPress={unlockResult} />
      <RemainingCount />
    </>
  );
  const listFooter = draft.title !== undefined && (
    <ListRow
      icon="bookmark-check"
      label={`Saved to “${draft.title}”`}
      description="Revise the draft, then analyse it again."
      trailingIcon="chevron-right"
      onPress={draft.openDraft}
    />
  );

  return (
    <>
      <ResultLayout
        // Unlocking reorders the sections, so the full result starts again from the top.
        key={offer ? 'free' : 'full'}
        passage={passage}
        metrics={metrics}
        sections={sections}
        headerAction={headerAction}
        listHeader={listHeader}
        listFooter={listFooter}
        subscribeAction={subscribeAction}
        onFix={draft.fixInDraft}
        onToggleDismissal={toggleDismissal}
        onUnlock={unlockResult}
      />
      {offer?.kind === 'rerun' && (
        <ScreenFooter>
          <PrimaryButton label={offer.label} isBusy={isRunning} onPress={unlockResult} />
        </ScreenFooter>
      )}
    </>
  );
}

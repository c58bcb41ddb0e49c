import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { TabHeader } from '@/components/screen/tab-header';
import { IconButton } from '@/components/ui/icon-button';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl, type Segment } from '@/components/ui/segmented-control';
import { AnalysisHistory } from '@/features/analysis/components/analysis-history';
import { DraftList } from '@/features/drafts/components/draft-list';
import { WriteListHeader } from '@/features/drafts/components/write-list-header';
import { useDraftList } from '@/features/drafts/hooks/use-draft-list';
import { useWriteTab, type WriteSection } from '@/features/drafts/hooks/use-write-tab';

const SEGMENTS: Segment<WriteSection>[] = [
  { value: 'drafts', label: 'Drafts' },
  { value: 'analyses', label: 'Analyses' },
];

export function WriteScreen(): ReactElement {
  const tab = useWriteTab();
  const list = useDraftList();
  const isDraftsSection = tab.section === 'drafts';
  const header = (
    <WriteListHeader
      unreadableCount={list.unreadableCount}
      onRetry={list.reloadRecords}
      onOpenAnalyse={tab.openAnalyse}
      onOpenLineLibrary={tab.openLineLibrary}
    />
  );

  function handleStartWriting(): void {
    list.setQuery('');
    tab.startDraft();
  }

  return (
    <Screen>
      <TabHeader
        title="Write"
        action={<IconButton icon="compass" label="Compass" onPress={tab.openCompass} />}
      >
        {tab.hasAnalyses && (
          <SegmentedControl
            segments={SEGMENTS}
            selectedValue={tab.section}
            onSelect={tab.selectSection}
          />
        )}
        {isDraftsSection && list.hasDrafts && (
          <SearchField label="Search drafts" value={list.query} onChangeText={list.setQuery} />
        )}
      </TabHeader>
      {isDraftsSection ? (
        <DraftList list={list} header={header} onOpenDraft={tab.openDraft} />
      ) : (
        <AnalysisHistory header={header} />
      )}
      <ScreenFooter>
        <PrimaryButton label="Start writing" onPress={handleStartWriting} />
      </ScreenFooter>
    </Screen>
  );
}

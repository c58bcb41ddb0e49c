import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/tab-header';
import { SegmentedControl, type Segment } from '@/components/ui/segmented-control';
import { CoverGrid } from '@/features/archive/components/cover-grid';
import { EssayList } from '@/features/archive/components/essay-list';
import { FolkloreList } from '@/features/archive/components/folklore-list';
import { SearchButton } from '@/features/search/components/search-button';
import type { ArchiveSection, TabParamList } from '@/navigation/routes';

const SEGMENTS: Segment<ArchiveSection>[] = [
  { value: 'books', label: 'Books' },
  { value: 'essays', label: 'Essays' },
  { value: 'folklore', label: 'Folklore' },
];

const SECTION_LISTS: Record<ArchiveSection, ComponentType> = {
  books: CoverGrid,
  essays: EssayList,
  folklore: FolkloreList,
};

export function ArchiveScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Archive'>): ReactElement {
  const selectedSection = route.params?.section ?? 'books';
  const SectionList = SECTION_LISTS[selectedSection];
  return (
    <Screen>
      <TabHeader title="Archive" action={<SearchButton />}>
        <SegmentedControl
          segments={SEGMENTS}
          selectedValue={selectedSection}
          onSelect={(section) => navigation.setParams({ section })}
        />
      </TabHeader>
      <SectionList />
    </Screen>
  );
}

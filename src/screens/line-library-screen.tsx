import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { SegmentedControl, type Segment } from '@/components/ui/segmented-control';
import { LineList, type LineFilter } from '@/features/lines/components/line-list';
import { SearchButton } from '@/features/search/components/search-button';

const SEGMENTS: Segment<LineFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'opening', label: 'Opening' },
  { value: 'closing', label: 'Closing' },
];

export function LineLibraryScreen(): ReactElement {
  const [filter, setFilter] = useState<LineFilter>('all');
  return (
    <Screen>
      <StackHeader title="Line Library" action={<SearchButton />}>
        <SegmentedControl segments={SEGMENTS} selectedValue={filter} onSelect={setFilter} />
      </StackHeader>
      <LineList key={filter} filter={filter} />
    </Screen>
  );
}

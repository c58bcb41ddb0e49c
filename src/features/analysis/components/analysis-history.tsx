import type { ReactElement } from 'react';

import { ScreenList } from '@/components/screen/screen-list';
import { Text } from '@/components/ui/text';
import { useAnalysesStore } from '@/stores/stores-context';

export function AnalysisHistory({ header }: { header?: ReactElement }): ReactElement {
  const summaries = useAnalysesStore((state) => state.summaries);
  return (
    <ScreenList
      data={summaries}
      ListHeaderComponent={header}
      renderItem={({ item }) => <Text>{item.excerpt}</Text>}
    />
  );
}

import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { DraftLoader } from '@/features/editor/components/draft-loader';
import type { RootScreenProps } from '@/navigation/routes';
import { useDraftsStore } from '@/stores/stores-context';

export function EditorScreen({ route: { params } }: RootScreenProps<'Editor'>): ReactElement {
  const restoreCount = useDraftsStore((state) => state.restoreCounts[params.draftId] ?? 0);
  return (
    <Screen>
      <DraftLoader key={`${params.draftId}:${restoreCount}`} {...params} />
    </Screen>
  );
}

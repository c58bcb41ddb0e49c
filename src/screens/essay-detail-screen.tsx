import type { ReactElement } from 'react';

import { UnavailableItemView } from '@/components/library/unavailable-item-view';
import { EssayDetail } from '@/features/archive/components/essay-detail';
import { useLibraryItem } from '@/hooks/use-library-item';
import type { RootScreenProps } from '@/navigation/routes';

export function EssayDetailScreen({ route }: RootScreenProps<'EssayDetail'>): ReactElement {
  const state = useLibraryItem((library) => library.essays, route.params.essayId);
  if (state.status === 'open') return <EssayDetail essay={state.item} />;
  return <UnavailableItemView title="Essay" status={state.status} reason="essay" />;
}

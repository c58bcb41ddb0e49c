import type { ReactElement } from 'react';

import { UnavailableItemView } from '@/components/library/unavailable-item-view';
import { FolkloreDetail } from '@/features/archive/components/folklore-detail';
import { useLibraryItem } from '@/hooks/use-library-item';
import type { RootScreenProps } from '@/navigation/routes';

export function FolkloreDetailScreen({ route }: RootScreenProps<'FolkloreDetail'>): ReactElement {
  const state = useLibraryItem((library) => library.folklore, route.params.folkloreId);
  if (state.status === 'open') return <FolkloreDetail entry={state.item} />;
  return <UnavailableItemView title="Folklore" status={state.status} reason="folklore" />;
}

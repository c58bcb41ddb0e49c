import type { ReactElement } from 'react';

import { UnavailableItemView } from '@/components/library/unavailable-item-view';
import { LineDetail } from '@/features/lines/components/line-detail';
import { useLibraryItem } from '@/hooks/use-library-item';
import type { RootScreenProps } from '@/navigation/routes';

export function LineDetailScreen({ route }: RootScreenProps<'LineDetail'>): ReactElement {
  const state = useLibraryItem((library) => library.lines, route.params.lineId);
  if (state.status === 'open') return <LineDetail line={state.item} />;
  return <UnavailableItemView title="Line" status={state.status} reason="line" />;
}

import type { ReactElement } from 'react';

import { UnavailableItemView } from '@/components/library/unavailable-item-view';
import { ClubDetail } from '@/features/book-club/components/club-detail';
import { useLibraryItem } from '@/hooks/use-library-item';
import type { RootScreenProps } from '@/navigation/routes';

export function ClubDetailScreen({ route }: RootScreenProps<'ClubDetail'>): ReactElement {
  const state = useLibraryItem((library) => library.bookClub, route.params.clubId);
  if (state.status === 'open') return <ClubDetail club={state.item} />;
  return <UnavailableItemView title="Book Club" status={state.status} reason="club" />;
}

import type { ReactElement } from 'react';

import { UnavailableItemView } from '@/components/library/unavailable-item-view';
import { BookDetail } from '@/features/archive/components/book-detail';
import { useLibraryItem } from '@/hooks/use-library-item';
import type { RootScreenProps } from '@/navigation/routes';

export function BookDetailScreen({ route }: RootScreenProps<'BookDetail'>): ReactElement {
  const state = useLibraryItem((library) => library.books, route.params.bookId);
  if (state.status === 'open') return <BookDetail book={state.item} />;
  return <UnavailableItemView title="Book" status={state.status} reason="book" />;
}

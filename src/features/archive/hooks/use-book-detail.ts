import { useNavigation } from '@react-navigation/native';

import type { LibraryLink } from '@/components/library/library-row';
import { useLibraryLinks } from '@/hooks/use-library-links';
import type { Book } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';

import { createBookShareContent } from '../utils/share-content';

interface BookDetailModel {
  relatedLinks: LibraryLink[];
  shareCard(): void;
}

export function useBookDetail(book: Book): BookDetailModel {
  const navigation = useNavigation();
  const { createClubLink, createLineLink } = useLibraryLinks();
  const clubs = useContentStore((state) => state.library.bookClub);
  const lines = useContentStore((state) => state.library.lines);
  return {
    relatedLinks: [
      ...clubs.filter(({ bookId }) => bookId === book.id).map(createClubLink),
      ...lines.filter(({ work }) => work === book.title).map(createLineLink),
    ],
    shareCard: () => navigation.navigate('ShareCard', createBookShareContent(book)),
  };
}

import { useNavigation } from '@react-navigation/native';

import type { LibraryLink } from '@/components/library/library-row';
import { useLibraryLinks } from '@/hooks/use-library-links';
import type { Book } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';
import { createExcerpt } from '@/utils/create-excerpt';
import { formatCount } from '@/utils/format-count';

import { createBookShareContent } from '../utils/share-content';

const MAX_SUMMARY_LENGTH = 72;

interface BookDetailModel {
  relatedLinks: LibraryLink[];
  shareCard(): void;
}

/** On a book's own page, a link shows its category and `summary` in place of the book's title. */
function relabelLink(link: LibraryLink, summary: string): LibraryLink {
  return { ...link, title: link.category, subtitle: createExcerpt(summary, MAX_SUMMARY_LENGTH) };
}

export function useBookDetail(book: Book): BookDetailModel {
  const navigation = useNavigation();
  const { createClubLink, createLineLink } = useLibraryLinks();
  const clubs = useContentStore((state) => state.library.bookClub);
  const lines = useContentStore((state) => state.library.lines);
  const lineLinks = lines
    .filter(({ work }) => work === book.title)
    .sort((left, right) => Number(left.kind === 'closing') - Number(right.kind === 'closing'))
    .map((line) => relabelLink(createLineLink(line), line.text ?? 'With its dissection'));
  const clubLinks = clubs
    .filter(({ bookId }) => bookId === book.id)
    .map((club) =>
      relabelLink(
        createClubLink(club),
        `${formatCount(club.sectionCount, 'section')}, with questions`,
      ),
    );
  return {
    relatedLinks: [...lineLinks, ...clubLinks],
    shareCard: () => navigation.navigate('ShareCard', createBookShareContent(book)),
  };
}

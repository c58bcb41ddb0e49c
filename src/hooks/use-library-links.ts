import type { LibraryLink } from '@/components/library/library-row';
import type {
  Book,
  BookClub,
  Essay,
  FolkloreEntry,
  Line,
  Location,
  Recommendation,
} from '@/services/api/types';
import { formatByline, formatLineName, LINE_KIND_LABELS } from '@/utils/library-labels';

import { useContentAccess } from './use-content-access';
import { useOpenLibraryItem } from './use-open-library-item';

export interface LibraryLinkFactories {
  createLineLink(line: Line): LibraryLink;
  createBookLink(book: Book): LibraryLink;
  createEssayLink(essay: Essay): LibraryLink;
  createFolkloreLink(entry: FolkloreEntry): LibraryLink;
  createLocationLink(location: Location): LibraryLink;
  createClubLink(club: BookClub): LibraryLink;
  createRecommendationLink(recommendation: Recommendation): LibraryLink;
}

/** Each function describes an item as a row that opens it, or the Paywall if it is locked. */
export function useLibraryLinks(): LibraryLinkFactories {
  const { isLocked } = useContentAccess();
  const openers = useOpenLibraryItem();

  function createLink<Item extends { id: string; premium: boolean }>(
    item: Item,
    openItem: (item: Item) => void,
    labels: Pick<LibraryLink, 'category' | 'title' | 'subtitle' | 'accessibleName'>,
  ): LibraryLink {
    const id = `${labels.category}:${item.id}`;
    return { ...labels, id, isLocked: isLocked(item), onPress: () => openItem(item) };
  }

  return {
    createLineLink: (line) =>
      createLink(line, openers.openLine, {
        category: LINE_KIND_LABELS[line.kind],
        title: line.work,
        subtitle: formatByline(line),
        accessibleName: formatLineName(line),
      }),
    createBookLink: (book) =>
      createLink(book, openers.openBook, {
        category: 'Book',
        title: book.title,
        subtitle: formatByline(book),
      }),
    createEssayLink: (essay) =>
      createLink(essay, openers.openEssay, {
        category: 'Essay',
        title: essay.title,
        subtitle: essay.subtitle,
      }),
    createFolkloreLink: (entry) =>
      createLink(entry, openers.openFolkloreEntry, {
        category: 'Folklore',
        title: entry.name,
        subtitle: entry.subtitle,
      }),
    createLocationLink: (location) =>
      createLink(location, openers.openLocation, {
        category: 'Place',
        title: location.name,
        subtitle: location.country,
      }),
    createClubLink: (club) =>
      createLink(club, openers.openClub, {
        category: 'Book Club',
        title: club.bookTitle,
        subtitle: formatByline(club),
        accessibleName: `${club.bookTitle} in the Book Club`,
      }),
    createRecommendationLink: (recommendation) =>
      createLink(recommendation, openers.openRecommendation, {
        category: `Recommended ${recommendation.kind}`,
        title: recommendation.title,
        subtitle: formatByline({ author: recommendation.creator, year: recommendation.year }),
      }),
  };
}

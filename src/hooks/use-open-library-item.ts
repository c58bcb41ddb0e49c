import { StackActions, useNavigation } from '@react-navigation/native';

import type { ItemRoute, PaywallTrigger } from '@/navigation/routes';
import type {
  Book,
  BookClub,
  Essay,
  FolkloreEntry,
  Line,
  Location,
  Recommendation,
} from '@/services/api/types';

import { useContentAccess } from './use-content-access';

export interface LibraryItemOpeners {
  openLine(line: Line): void;
  openBook(book: Book): void;
  openEssay(essay: Essay): void;
  openFolkloreEntry(entry: FolkloreEntry): void;
  openLocation(location: Location): void;
  openClub(club: BookClub): void;
  openRecommendation(recommendation: Recommendation): void;
}

/** Each function opens an item's screen, or the Paywall if the item is locked. */
export function useOpenLibraryItem(): LibraryItemOpeners {
  const navigation = useNavigation();
  const { openIfUnlocked } = useContentAccess();

  function openItem(
    item: { premium: boolean },
    reason: PaywallTrigger['reason'],
    itemTitle: string,
    destination: ItemRoute,
  ): void {
    openIfUnlocked(item, { reason, itemTitle, destination }, () =>
      navigation.dispatch(StackActions.push(destination.name, destination.params)),
    );
  }

  return {
    openLine: (line) =>
      openItem(line, 'line', line.work, { name: 'LineDetail', params: { lineId: line.id } }),
    openBook: (book) =>
      openItem(book, 'book', book.title, { name: 'BookDetail', params: { bookId: book.id } }),
    openEssay: (essay) =>
      openItem(essay, 'essay', essay.title, { name: 'EssayDetail', params: { essayId: essay.id } }),
    openFolkloreEntry: (entry) =>
      openItem(entry, 'folklore', entry.name, {
        name: 'FolkloreDetail',
        params: { folkloreId: entry.id },
      }),
    openLocation: (location) =>
      openItem(location, 'location', location.name, {
        name: 'LocationDetail',
        params: { locationId: location.id },
      }),
    openClub: (club) =>
      openItem(club, 'club', club.bookTitle, { name: 'ClubDetail', params: { clubId: club.id } }),
    openRecommendation: (recommendation) =>
      openItem(recommendation, 'recommendation', recommendation.title, {
        name: 'Recommends',
        params: { recommendationId: recommendation.id },
      }),
  };
}

import { useNavigation } from '@react-navigation/native';

import type { LibraryLink } from '@/components/library/library-row';
import { useLibraryLinks } from '@/hooks/use-library-links';
import type { Line } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';
import { LINE_KIND_LABELS } from '@/utils/library-labels';

interface LineDetailModel {
  relatedLinks: LibraryLink[];
  shareCard(): void;
}

export function useLineDetail(line: Line): LineDetailModel {
  const navigation = useNavigation();
  const { createBookLink, createEssayLink } = useLibraryLinks();
  const books = useContentStore((state) => state.library.books);
  const essays = useContentStore((state) => state.library.essays);
  return {
    relatedLinks: [
      ...essays.filter(({ id }) => id === line.essayId).map(createEssayLink),
      ...books.filter(({ title }) => title === line.work).map(createBookLink),
    ],
    shareCard: () =>
      navigation.navigate('ShareCard', {
        text: line.text ?? '',
        label: LINE_KIND_LABELS[line.kind],
        attribution: `${line.author}, ${line.work}`,
        artworkSeed: line.id,
        premium: line.premium,
      }),
  };
}

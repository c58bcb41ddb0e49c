import { useNavigation } from '@react-navigation/native';

import type { LibraryLink } from '@/components/library/library-row';
import { useContentAccess } from '@/hooks/use-content-access';
import { useLibraryLinks } from '@/hooks/use-library-links';
import type { Essay } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';
import { sortUnlockedFirst } from '@/utils/sort-unlocked-first';

import { createEssayShareContent } from '../utils/share-content';

const MAX_LINE_COUNT = 5;

interface EssayDetailModel {
  lineLinks: LibraryLink[];
  shareCard(): void;
}

export function useEssayDetail(essay: Essay): EssayDetailModel {
  const navigation = useNavigation();
  const { isLocked } = useContentAccess();
  const { createLineLink } = useLibraryLinks();
  const lines = useContentStore((state) => state.library.lines);
  const essayLines = lines.filter(({ essayId }) => essayId === essay.id);
  return {
    lineLinks: sortUnlockedFirst(essayLines, isLocked).slice(0, MAX_LINE_COUNT).map(createLineLink),
    shareCard: () => navigation.navigate('ShareCard', createEssayShareContent(essay)),
  };
}

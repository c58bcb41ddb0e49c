import type { BookClub } from '@/services/api/types';
import { useClubNotesStore } from '@/stores/stores-context';

import { getReadingProgress, type ReadingProgress } from '../utils/reading-progress';

export function useReadingProgress(club: BookClub): ReadingProgress {
  const clubProgress = useClubNotesStore((state) =>
    state.progress.find(({ clubId }) => clubId === club.id),
  );
  return getReadingProgress(club.sectionCount, clubProgress?.readSectionIndexes);
}

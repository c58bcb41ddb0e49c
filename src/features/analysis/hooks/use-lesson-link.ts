import { useContentAccess } from '@/hooks/use-content-access';
import { useOpenLibraryItem } from '@/hooks/use-open-library-item';
import type { Finding } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';

import { findLesson } from '../utils/find-lesson';

interface LessonLink {
  label: string;
  onPress(): void;
}

export function useLessonLink(finding: Finding): LessonLink | undefined {
  const library = useContentStore((state) => state.library);
  const { isLocked } = useContentAccess();
  const { openEssay, openLine } = useOpenLibraryItem();
  const lesson = findLesson(library, finding, isLocked);
  if (!lesson) return undefined;

  const { essay, line } = lesson;
  return line
    ? { label: `Line: ${essay.topic}`, onPress: () => openLine(line) }
    : { label: `Essay: ${essay.topic}`, onPress: () => openEssay(essay) };
}

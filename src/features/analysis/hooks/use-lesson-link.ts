import { useContentAccess } from '@/hooks/use-content-access';
import { useOpenLibraryItem } from '@/hooks/use-open-library-item';
import type { Finding } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';
import { formatLineName } from '@/utils/library-labels';

import { findLesson } from '../utils/find-lesson';

const LINE_LABEL = 'Study a line';

interface LessonLink {
  label: string;
  'aria-label'?: string;
  onPress(): void;
}

export function useLessonLink(finding: Finding): LessonLink | undefined {
  const library = useContentStore((state) => state.library);
  const { isLocked } = useContentAccess();
  const { openEssay, openLine } = useOpenLibraryItem();
  const lesson = findLesson(library, finding, isLocked);
  if (!lesson) return undefined;

  const { essay, line } = lesson;
  if (!line) return { label: `Essay: ${essay.topic}`, onPress: () => openEssay(essay) };
  return {
    label: LINE_LABEL,
    'aria-label': `${LINE_LABEL}: ${formatLineName(line)}`,
    onPress: () => openLine(line),
  };
}

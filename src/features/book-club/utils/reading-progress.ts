import { formatCount } from '@/utils/format-count';

export interface ReadingProgress {
  /** One flag for each section, in order. */
  readFlags: boolean[];
  label: string;
  /** The first unread section. Absent once every section is read. */
  nextSection?: { index: number; actionLabel: string };
}

/** Indexes beyond `sectionCount`, left by an earlier pack, are ignored. */
export function getReadingProgress(
  sectionCount: number,
  readSectionIndexes: number[] = [],
): ReadingProgress {
  const readFlags = Array.from({ length: sectionCount }, (_, index) =>
    readSectionIndexes.includes(index),
  );
  const readCount = readFlags.filter(Boolean).length;
  if (readCount === sectionCount) return { readFlags, label: 'Finished' };
  const index = readFlags.indexOf(false);
  const sections = formatCount(sectionCount, 'section');
  if (readCount === 0) {
    return { readFlags, label: sections, nextSection: { index, actionLabel: 'Start reading' } };
  }
  return {
    readFlags,
    label: `${readCount} of ${sections} read`,
    nextSection: { index, actionLabel: 'Continue reading' },
  };
}

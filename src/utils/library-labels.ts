import type { FolkloreEntry, Line } from '@/services/api/types';

import { countWords } from './count-words';
import { formatNumber } from './format-count';

const WORDS_PER_MINUTE = 220;

export const REGION_LABELS: Record<FolkloreEntry['region'], string> = {
  ireland: 'Ireland',
  scotland: 'Scotland',
  japan: 'Japan',
  slavic: 'Slavic Europe',
  west_africa: 'West Africa',
  other: 'Elsewhere',
};

export const LINE_KIND_LABELS: Record<Line['kind'], string> = {
  opening: 'Opening line',
  closing: 'Closing line',
};

export function formatLineName({ kind, work }: Line): string {
  return `${LINE_KIND_LABELS[kind]} of ${work}`;
}

export function formatByline({ author, year }: { author: string; year: number }): string {
  return `${author}, ${year}`;
}

/** The accessible name of a control that opens a library item. */
export function formatItemLabel(name: string, isLocked: boolean): string {
  return isLocked ? `${name}, locked` : name;
}

/** Formats the number of unlocked `items` as "25 of 110 open". */
export function formatOpenCount<Item>(items: Item[], isLocked: (item: Item) => boolean): string {
  const openCount = items.filter((item) => !isLocked(item)).length;
  return `${formatNumber(openCount)} of ${formatNumber(items.length)} open`;
}

export function formatReadingTime(text: string): string {
  return `${Math.max(1, Math.round(countWords(text) / WORDS_PER_MINUTE))} min read`;
}

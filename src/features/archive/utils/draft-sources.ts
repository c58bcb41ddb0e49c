import type { FolkloreEntry, Location } from '@/services/api/types';
import type { DraftSource } from '@/services/storage/records/draft';
import { createExcerpt } from '@/utils/create-excerpt';
import { removeMarkdown } from '@/utils/remove-markdown';

export function createFolkloreSource({ id, name, subtitle }: FolkloreEntry): DraftSource {
  return { kind: 'folklore', id, text: `${name}. ${subtitle}.` };
}

export function createLocationSource({ id, name, country, story = '' }: Location): DraftSource {
  const excerpt = createExcerpt(removeMarkdown(story));
  return { kind: 'location', id, text: `${name}, ${country}. ${excerpt}` };
}

import type { ShareCardContent } from '@/navigation/routes';
import type { Book, Essay, FolkloreEntry, Location } from '@/services/api/types';
import { removeMarkdown } from '@/utils/remove-markdown';

export function createBookShareContent(book: Book): ShareCardContent {
  return {
    text: removeMarkdown(book.note ?? ''),
    label: 'From the Archive',
    // The note is about the book, so the attribution must not read as a quotation from it.
    attribution: `On ${book.title} by ${book.author}`,
    artworkSeed: book.id,
    premium: book.premium,
  };
}

export function createEssayShareContent(essay: Essay): ShareCardContent {
  return {
    text: removeMarkdown(essay.body ?? ''),
    label: 'Essay',
    attribution: essay.title,
    artworkSeed: essay.id,
    scene: essay.scene,
    premium: essay.premium,
  };
}

export function createFolkloreShareContent(entry: FolkloreEntry): ShareCardContent {
  return {
    text: removeMarkdown(entry.body ?? ''),
    label: 'Folklore',
    attribution: entry.name,
    artworkSeed: entry.id,
    scene: entry.scene,
    premium: entry.premium,
  };
}

export function createLocationShareContent(location: Location): ShareCardContent {
  return {
    text: removeMarkdown(location.story ?? ''),
    label: location.country,
    attribution: location.name,
    artworkSeed: location.id,
    scene: location.scene,
    premium: location.premium,
  };
}

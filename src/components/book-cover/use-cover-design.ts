import { useContentStore } from '@/stores/stores-context';
import { memoizeByReference } from '@/utils/memoize-by-reference';

import { createCoverDesign, createCoverDesigns, type CoverDesign } from './cover-designs';

const getCoverDesigns = memoizeByReference(createCoverDesigns);

/** The design that a book has in the Archive, so that it looks the same on every screen. */
export function useCoverDesign(bookId: string): CoverDesign {
  const books = useContentStore((state) => state.library.books);
  return getCoverDesigns(books).get(bookId) ?? createCoverDesign(bookId);
}

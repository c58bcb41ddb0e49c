import type { ContentPack } from '@/services/api/types';

/** A pack without its dated content. */
export type Library = Omit<ContentPack, 'prompts' | 'events'>;

export const EMPTY_LIBRARY: Library = {
  version: 0,
  tier: 'free',
  compass: [],
  lines: [],
  books: [],
  essays: [],
  folklore: [],
  locations: [],
  recommendations: [],
  news: [],
  bookClub: [],
};

export function selectLibrary({ prompts, events, ...library }: ContentPack): Library {
  return library;
}

function removeFields<Item extends { premium: boolean }>(
  items: Item[],
  fields: (keyof Item)[],
): Item[] {
  return items.map((item) => {
    if (!item.premium) return item;
    const lockedItem = { ...item };
    fields.forEach((field) => delete lockedItem[field]);
    return lockedItem;
  });
}

/** Derives the free library on the device, for a subscription that ends while offline. */
export function removePremiumBodies(library: Library): Library {
  return {
    ...library,
    tier: 'free',
    lines: removeFields(library.lines, ['text', 'dissection']),
    books: removeFields(library.books, ['note']),
    essays: removeFields(library.essays, ['body']),
    folklore: removeFields(library.folklore, ['body', 'history', 'sources']),
    locations: removeFields(library.locations, ['story', 'sources']),
    recommendations: removeFields(library.recommendations, ['reason']),
    bookClub: removeFields(library.bookClub, ['sections']),
  };
}

import type { ContentPack } from '@/services/api/types';

/** Starts every body that only the premium test pack holds. */
export const PREMIUM_TEXT = 'Premium text';

/** Gives each locked item of `pack` a test body. The real bodies exist only on the server. */
export function createPremiumPack(pack: ContentPack): ContentPack {
  function unlockItems<Item extends { id: string; premium: boolean }>(
    items: Item[],
    createFields: (text: string) => Partial<Item>,
  ) {
    return items.map((item) =>
      item.premium ? { ...item, ...createFields(`${PREMIUM_TEXT} of ${item.id}`) } : item,
    );
  }

  return {
    ...pack,
    tier: 'premium',
    lines: unlockItems(pack.lines, (text) => ({ text, dissection: `${text}: dissection` })),
    books: unlockItems(pack.books, (note) => ({ note })),
    essays: unlockItems(pack.essays, (body) => ({ body })),
    folklore: unlockItems(pack.folklore, (body) => ({
      body,
      history: `${body}: history`,
      sources: [`${body}: source`],
    })),
    locations: unlockItems(pack.locations, (story) => ({ story, sources: [`${story}: source`] })),
    recommendations: unlockItems(pack.recommendations, (reason) => ({ reason })),
    bookClub: pack.bookClub.map((club) => ({
      ...club,
      sections: Array.from({ length: club.sectionCount }, (_, index) => ({
        title: `Chapter ${index + 1}`,
        introduction: `${PREMIUM_TEXT} introducing chapter ${index + 1}`,
        questions: [`${PREMIUM_TEXT} asking about chapter ${index + 1}`],
      })),
    })),
  };
}

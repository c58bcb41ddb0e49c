import type { Library } from '@/services/content/library';
import { useContentStore } from '@/stores/stores-context';

import { useContentAccess } from './use-content-access';

export type UnavailableStatus = 'locked' | 'missing';

export type ItemState<Item> = { status: 'open'; item: Item } | { status: UnavailableStatus };

/** Follows one item of the current pack, which a new pack or tier may lock or remove. */
export function useLibraryItem<Item extends { id: string; premium: boolean }>(
  selectItems: (library: Library) => Item[],
  itemId: string,
): ItemState<Item> {
  const { isLocked } = useContentAccess();
  const item = useContentStore(({ library }) =>
    selectItems(library).find(({ id }) => id === itemId),
  );
  if (!item) return { status: 'missing' };
  return isLocked(item) ? { status: 'locked' } : { status: 'open', item };
}

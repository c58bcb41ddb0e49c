/** A copy of `items` with the locked ones last, and otherwise in their original order. */
export function sortUnlockedFirst<Item>(items: Item[], isLocked: (item: Item) => boolean): Item[] {
  return [...items.filter((item) => !isLocked(item)), ...items.filter(isLocked)];
}

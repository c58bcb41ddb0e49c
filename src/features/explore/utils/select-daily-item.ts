const MILLISECONDS_PER_DAY = 86_400_000;

/** Takes each of `items` in turn, one a day. `date` is YYYY-MM-DD. */
export function selectDailyItem<Item>(items: Item[], date: string): Item | undefined {
  return items.at((Date.parse(date) / MILLISECONDS_PER_DAY) % items.length);
}

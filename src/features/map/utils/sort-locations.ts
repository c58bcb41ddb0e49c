import type { Location } from '@/services/api/types';
import { sortUnlockedFirst } from '@/utils/sort-unlocked-first';

import type { IsLocked } from './labels';

/** Open locations first, then by country and name. */
export function sortLocations(locations: Location[], isLocked: IsLocked): Location[] {
  const collator = new Intl.Collator('en-GB');
  const sortedLocations = [...locations].sort(
    (first, second) =>
      collator.compare(first.country, second.country) || collator.compare(first.name, second.name),
  );
  return sortUnlockedFirst(sortedLocations, isLocked);
}

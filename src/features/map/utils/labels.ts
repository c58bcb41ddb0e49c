import type { Location } from '@/services/api/types';
import { formatItemLabel } from '@/utils/library-labels';

import type { Cluster } from './clusters';

export type IsLocked = (item: { premium: boolean }) => boolean;

export function countOpenLocations(locations: Location[], isLocked: IsLocked): number {
  return locations.filter((location) => !isLocked(location)).length;
}

export function formatMarkerLabel({ locations }: Cluster, openCount: number): string {
  const [{ name }] = locations;
  return locations.length === 1
    ? formatItemLabel(name, openCount === 0)
    : `${locations.length} places near ${name}, ${openCount} open`;
}

import type { Location } from '@/services/api/types';

import { getWorldSize, MAX_ZOOM } from './camera';
import { projectCoordinates, type Point } from './projection';

/** The side of a marker's touch target, in points. */
export const MARKER_SIZE = 44;

/** The locations behind one marker: a pin when there is one, and a count otherwise. */
export interface Cluster {
  locations: [Location, ...Location[]];
  /** The mean position of `locations`, in world coordinates. */
  center: Point;
}

function mergeClusters(first: Cluster, second: Cluster): Cluster {
  const ratio = second.locations.length / (first.locations.length + second.locations.length);
  return {
    locations: [...first.locations, ...second.locations],
    center: {
      x: first.center.x + (second.center.x - first.center.x) * ratio,
      y: first.center.y + (second.center.y - first.center.y) * ratio,
    },
  };
}

function insertCluster(clusters: Cluster[], cluster: Cluster, minDistance: number): void {
  const getDistance = ({ center }: Cluster): number =>
    Math.max(Math.abs(center.x - cluster.center.x), Math.abs(center.y - cluster.center.y));
  const [neighbor] = clusters
    .filter((candidate) => getDistance(candidate) < minDistance)
    .sort((first, second) => getDistance(first) - getDistance(second));
  if (!neighbor) {
    clusters.push(cluster);
    return;
  }
  // A merge moves the centre, which may then overlap a third marker.
  clusters.splice(clusters.indexOf(neighbor), 1);
  insertCluster(clusters, mergeClusters(neighbor, cluster), minDistance);
}

/** Groups `locations` so that no two touch targets overlap at `zoom` or above. */
export function createClusters(locations: Location[], zoom: number): Cluster[] {
  const minDistance = MARKER_SIZE / getWorldSize(zoom);
  const clusters: Cluster[] = [];
  for (const location of locations) {
    insertCluster(
      clusters,
      { locations: [location], center: projectCoordinates(location) },
      minDistance,
    );
  }
  return clusters;
}

/** Whether zooming in from `zoom` splits `cluster` into several markers. */
export function canSplitCluster(cluster: Cluster, zoom: number): boolean {
  return zoom < MAX_ZOOM && createClusters(cluster.locations, MAX_ZOOM).length > 1;
}

/** The first zoom from `minZoom` at which the marker of `location` can be split no further. */
export function findPinZoom(location: Location, locations: Location[], minZoom: number): number {
  for (let zoom = minZoom; zoom < MAX_ZOOM; zoom = Math.floor(zoom) + 1) {
    const canSplit = createClusters(locations, zoom).some(
      (cluster) => cluster.locations.includes(location) && canSplitCluster(cluster, zoom),
    );
    if (!canSplit) return zoom;
  }
  return MAX_ZOOM;
}

export function getClusterKey({ locations }: Cluster): string {
  return `${locations[0].id}:${locations.length}`;
}

export function containsAnyLocation(cluster: Cluster, locations: Location[]): boolean {
  return locations.some((location) => cluster.locations.includes(location));
}

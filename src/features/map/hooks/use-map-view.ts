import { useEffect, useEffectEvent, useMemo } from 'react';

import type { Location } from '@/services/api/types';

import { getCenter, getMinZoom, MAX_ZOOM, zoomCamera } from '../utils/camera';
import {
  createClusterCamera,
  createDefaultCamera,
  createSelectionCamera,
  createWorldCamera,
} from '../utils/camera-targets';
import { canSplitCluster, createClusters, type Cluster } from '../utils/clusters';
import type { Size } from '../utils/projection';
import { containsPoint, getZoomStep } from '../utils/visible-region';
import { useCamera, type CameraController } from './use-camera';

/** The minimum zoom of a map that opens with a selection. */
const INITIAL_SELECTION_ZOOM = 5;

export interface MapViewOptions {
  viewport: Size;
  locations: Location[];
  /** The camera moves to the first of these whenever the array changes. */
  selectedLocations: Location[];
  /** Receives one location, or several that no zoom separates. */
  onSelect: (locations: Cluster['locations']) => void;
}

export interface ZoomControls {
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
  showWorld: () => void;
}

interface MapViewModel {
  controller: CameraController;
  visibleClusters: Cluster[];
  pressCluster: (cluster: Cluster) => void;
  zoomControls: ZoomControls;
}

export function useMapView({
  viewport,
  locations,
  selectedLocations,
  onSelect,
}: MapViewOptions): MapViewModel {
  const [selectedLocation] = selectedLocations;
  const controller = useCamera(
    () =>
      selectedLocation
        ? createSelectionCamera(selectedLocation, locations, INITIAL_SELECTION_ZOOM, viewport)
        : createDefaultCamera(viewport),
    viewport,
  );
  const { camera, region, targetZoom, animateCamera } = controller;
  // Markers are clustered for the exact zoom at rest, and in steps while it changes.
  const isNearTarget = getZoomStep(targetZoom) === region.zoomStep;
  const clusterZoom = isNearTarget ? targetZoom : region.zoomStep;
  const clusters = useMemo(() => createClusters(locations, clusterZoom), [locations, clusterZoom]);

  const showSelection = useEffectEvent(() => {
    if (!selectedLocation) return;
    animateCamera(createSelectionCamera(selectedLocation, locations, targetZoom, viewport));
  });
  useEffect(() => showSelection(), [selectedLocations, viewport]);

  function pressCluster(cluster: Cluster): void {
    if (canSplitCluster(cluster, clusterZoom)) {
      animateCamera(createClusterCamera(cluster, clusterZoom, viewport));
    } else {
      onSelect(cluster.locations);
    }
  }

  function setZoom(zoom: number): void {
    animateCamera(zoomCamera(camera.get(), zoom, getCenter(viewport), viewport));
  }

  return {
    controller,
    visibleClusters: clusters.filter(({ center }) => containsPoint(region, center)),
    pressCluster,
    zoomControls: {
      canZoomIn: targetZoom < MAX_ZOOM,
      canZoomOut: targetZoom > getMinZoom(viewport),
      zoomIn: () => setZoom(targetZoom + 1),
      zoomOut: () => setZoom(targetZoom - 1),
      showWorld: () => animateCamera(createWorldCamera(viewport)),
    },
  };
}

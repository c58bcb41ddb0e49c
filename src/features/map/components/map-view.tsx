import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useBottomInset } from '@/components/screen/use-bottom-inset';
import { Text } from '@/components/ui/text';
import { formatOpenCount } from '@/utils/library-labels';

import { useMapGestures } from '../hooks/use-map-gestures';
import { useMapView, type MapViewOptions } from '../hooks/use-map-view';
import { containsAnyLocation, getClusterKey } from '../utils/clusters';
import { countOpenLocations, type IsLocked } from '../utils/labels';
import { MapMarker } from './map-marker';
import { TileLayer } from './tile-layer';
import { ZoomButtons } from './zoom-buttons';

interface MapViewProps extends MapViewOptions {
  isLocked: IsLocked;
  onPressBackground: () => void;
}

export function MapView({ isLocked, onPressBackground, ...options }: MapViewProps): ReactElement {
  const { controller, visibleClusters, pressCluster, zoomControls } = useMapView(options);
  const { panAndPinch, taps } = useMapGestures(controller, options.viewport, onPressBackground);
  const { camera, region, targetZoom } = controller;
  const bottomInset = useBottomInset();

  return (
    <>
      <GestureDetector gesture={panAndPinch}>
        <View collapsable={false} className="flex-1 overflow-hidden">
          {/* Markers are outside this detector, so that a press on one is not also a tap here. */}
          <GestureDetector gesture={taps}>
            <View collapsable={false} aria-hidden className="flex-1 overflow-hidden">
              {/* The key mounts a level's tiles and their transform in the same frame. */}
              <TileLayer
                key={region.tileZoom}
                camera={camera}
                region={region}
                targetZoom={targetZoom}
              />
            </View>
          </GestureDetector>
          {visibleClusters.map((cluster) => (
            <MapMarker
              key={getClusterKey(cluster)}
              cluster={cluster}
              camera={camera}
              openCount={countOpenLocations(cluster.locations, isLocked)}
              isSelected={containsAnyLocation(cluster, options.selectedLocations)}
              onPress={() => pressCluster(cluster)}
            />
          ))}
        </View>
      </GestureDetector>
      <View
        className="absolute inset-x-6 mb-2 flex-row items-center justify-between gap-2"
        style={{ bottom: bottomInset, pointerEvents: 'box-none' }}
      >
        <View className="min-h-10 shrink justify-center border border-border bg-card px-3">
          <Text variant="label" tone="muted">
            {formatOpenCount(options.locations, isLocked)}
          </Text>
        </View>
        <ZoomButtons {...zoomControls} />
      </View>
    </>
  );
}

import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { getWorldSize, type Camera } from '../utils/camera';
import { getTileKey } from '../utils/tile-format';
import { listTiles, type VisibleRegion } from '../utils/visible-region';
import { MapTile } from './map-tile';

interface TileLayerProps {
  camera: DerivedValue<Camera>;
  region: VisibleRegion;
  /** The zoom at which `camera` comes to rest. */
  targetZoom: number;
}

/** The visible tiles of one zoom level, moved together by one transform. */
export function TileLayer({ camera, region, targetZoom }: TileLayerProps): ReactElement {
  const layerSize = getWorldSize(region.tileZoom);
  const isTargetLevel = Math.round(targetZoom) === region.tileZoom;
  const displayScale = isTargetLevel ? getWorldSize(targetZoom) / layerSize : 1;

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, worldSize } = camera.get();
    // A view scales about its centre, whereas the camera positions its corner.
    const offset = (worldSize - layerSize) / 2;
    return {
      transform: [
        { translateX: x + offset },
        { translateY: y + offset },
        { scale: worldSize / layerSize },
      ],
    };
  });

  return (
    <Animated.View
      testID="map-tile-layer"
      style={[
        { position: 'absolute', width: layerSize, height: layerSize, pointerEvents: 'none' },
        animatedStyle,
      ]}
    >
      {listTiles(region).map((tile) => (
        <MapTile key={getTileKey(tile.column, tile.row)} displayScale={displayScale} {...tile} />
      ))}
    </Animated.View>
  );
}

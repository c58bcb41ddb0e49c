import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useThemeColor } from '@/hooks/use-theme-color';

import { TILE_SIZE } from '../utils/camera';
import { getTileGeometry, type TileAddress } from '../utils/tile-source';

/**
 * Tiles overlap by this many points, which hides the seams of fractional positions. With half a
 * stroke added it must stay inside the tile's buffer, or the outline of the clipped land shows.
 */
const OVERLAP = 1;

/** Lines are opaque mixtures, because translucent ones would darken where tiles overlap. */
function mixColors(base: string, overlay: string, ratio: number): string {
  return interpolateColor(ratio, [0, 1], [base, overlay], 'RGB', { gamma: 1 });
}

interface MapTileProps extends TileAddress {
  /** The scale at which the tile is displayed at rest, so that its bitmap matches the pixels. */
  displayScale: number;
}

export const MapTile = memo(function MapTile({
  displayScale,
  ...address
}: MapTileProps): ReactElement {
  const { landPath, borderPath, graticulePath, bounds } = getTileGeometry(address);
  const seaColor = useThemeColor('background');
  const lineColor = useThemeColor('foreground');
  const landColor = mixColors(seaColor, lineColor, 0.115);
  const unitsPerPoint = bounds.size / TILE_SIZE;
  const overlap = OVERLAP * unitsPerPoint;
  const viewBoxSize = bounds.size + 2 * overlap;
  const viewBox = `${bounds.left - overlap} ${bounds.top - overlap} ${viewBoxSize} ${viewBoxSize}`;
  const strokeWidth = (0.8 * unitsPerPoint) / displayScale;

  const layoutSize = TILE_SIZE + 2 * OVERLAP;
  const bitmapSize = Math.round(layoutSize * displayScale);
  const style = {
    left: (address.column + 0.5) * TILE_SIZE - bitmapSize / 2,
    top: (address.row + 0.5) * TILE_SIZE - bitmapSize / 2,
    width: bitmapSize,
    height: bitmapSize,
    transform: [{ scale: layoutSize / bitmapSize }],
  };

  return (
    <View className="absolute" style={style}>
      <Svg width={bitmapSize} height={bitmapSize} viewBox={viewBox}>
        <G fill="none" strokeWidth={strokeWidth} strokeLinejoin="round">
          <Path d={graticulePath} stroke={mixColors(seaColor, lineColor, 0.08)} />
          <Path
            d={landPath}
            fill={landColor}
            fillRule="evenodd"
            stroke={mixColors(landColor, lineColor, 0.28)}
          />
          <Path d={borderPath} stroke={mixColors(landColor, lineColor, 0.15)} />
        </G>
      </Svg>
    </View>
  );
});

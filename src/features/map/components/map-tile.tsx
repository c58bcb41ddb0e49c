import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColor } from '@/hooks/use-theme-color';

import { TILE_SIZE } from '../utils/camera';
import { getTileGeometry, type TileAddress } from '../utils/tile-source';

/** Opaque tiles overlap by this many points, which hides the seams of fractional positions. */
const OVERLAP = 2;

interface MapTileProps extends TileAddress {
  /** The scale at which the tile is displayed at rest, so that its bitmap matches the pixels. */
  displayScale: number;
}

export const MapTile = memo(function MapTile({
  displayScale,
  ...address
}: MapTileProps): ReactElement {
  const { landPath, borderPath, graticulePath, bounds } = getTileGeometry(address);
  const lineColor = useThemeColor('foreground');
  const unitsPerPoint = bounds.size / TILE_SIZE;
  const overlap = OVERLAP * unitsPerPoint;
  const viewBoxSize = bounds.size + 2 * overlap;
  const viewBox = `${bounds.left - overlap} ${bounds.top - overlap} ${viewBoxSize} ${viewBoxSize}`;
  const stroke = { stroke: lineColor, strokeWidth: (0.8 * unitsPerPoint) / displayScale };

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
    <View testID="map-tile" className="absolute bg-background" style={style}>
      <Svg width={bitmapSize} height={bitmapSize} viewBox={viewBox}>
        <Path d={graticulePath} fill="none" strokeOpacity={0.08} {...stroke} />
        <Path
          d={landPath}
          fill={useThemeColor('muted')}
          fillRule="evenodd"
          strokeOpacity={0.3}
          strokeLinejoin="round"
          {...stroke}
        />
        <Path d={borderPath} fill="none" strokeOpacity={0.16} strokeLinejoin="round" {...stroke} />
      </Svg>
    </View>
  );
});

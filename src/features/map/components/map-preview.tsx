import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useContentAccess } from '@/hooks/use-content-access';
import { useThemeColor } from '@/hooks/use-theme-color';
import type { Location } from '@/services/api/types';

import { projectCoordinates } from '../utils/projection';
import { TILE_EXTENT } from '../utils/tile-format';
import { getTileGeometry } from '../utils/tile-source';

/** The inhabited latitudes, in the coordinates of the world tile. */
const CROP = { top: 160, height: 570 };
const PIN_RADIUS = 10;

function createPinsPath(locations: Location[]): string {
  const diamond = `m0 ${-PIN_RADIUS}l${PIN_RADIUS} ${PIN_RADIUS} ${-PIN_RADIUS} ${PIN_RADIUS} ${-PIN_RADIUS} ${-PIN_RADIUS}z`;
  return locations
    .map(projectCoordinates)
    .map(({ x, y }) => `M${Math.round(x * TILE_EXTENT)} ${Math.round(y * TILE_EXTENT)}${diamond}`)
    .join('');
}

/** A static, decorative world map that fills its parent's width. */
export function MapPreview({ locations }: { locations: Location[] }): ReactElement {
  const { isLocked } = useContentAccess();
  const { landPath, graticulePath } = getTileGeometry({ zoom: 0, column: 0, row: 0 });
  const lockedPinsPath = createPinsPath(locations.filter(isLocked));
  const openPinsPath = createPinsPath(locations.filter((location) => !isLocked(location)));
  const lineStroke = { stroke: useThemeColor('border'), strokeWidth: 2 };
  const pinStroke = { stroke: useThemeColor('background'), strokeWidth: 2 };
  return (
    <View
      aria-hidden
      className="pointer-events-none w-full bg-background"
      style={{ aspectRatio: TILE_EXTENT / CROP.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 ${CROP.top} ${TILE_EXTENT} ${CROP.height}`}>
        <Path d={graticulePath} fill="none" opacity={0.5} {...lineStroke} />
        <Path d={landPath} fill={useThemeColor('muted')} fillRule="evenodd" {...lineStroke} />
        <Path d={lockedPinsPath} fill={useThemeColor('muted-foreground')} {...pinStroke} />
        <Path d={openPinsPath} fill={useThemeColor('primary')} {...pinStroke} />
      </Svg>
    </View>
  );
}

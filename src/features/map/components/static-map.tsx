import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useContentAccess } from '@/hooks/use-content-access';
import { useThemeColor } from '@/hooks/use-theme-color';
import type { Location } from '@/services/api/types';

import { getScreenPoint, getZoom, type Camera } from '../utils/camera';
import { createPreviewCamera } from '../utils/camera-targets';
import { createDiamondPath } from '../utils/diamond-path';
import { projectCoordinates, type Size } from '../utils/projection';
import { getVisibleRegion } from '../utils/visible-region';
import { TileLayer } from './tile-layer';

/** Unclustered pins grow by one point with each zoom level, from this radius at zoom 0. */
const MIN_PIN_RADIUS = 3.5;

function createPinsPath(locations: Location[], camera: Camera): string {
  const radius = MIN_PIN_RADIUS + getZoom(camera);
  return locations
    .map((location) =>
      createDiamondPath(radius, getScreenPoint(camera, projectCoordinates(location))),
    )
    .join('');
}

interface StaticMapProps {
  locations: Location[];
  viewport: Size;
}

export function StaticMap({ locations, viewport }: StaticMapProps): ReactElement {
  const { isLocked } = useContentAccess();
  const camera = createPreviewCamera(locations, viewport);
  const sharedCamera = useDerivedValue(() => camera);
  const lockedPinsPath = createPinsPath(locations.filter(isLocked), camera);
  const openPinsPath = createPinsPath(
    locations.filter((location) => !isLocked(location)),
    camera,
  );
  const outlineColor = useThemeColor('background');
  return (
    <>
      <TileLayer
        camera={sharedCamera}
        region={getVisibleRegion(camera, viewport)}
        targetZoom={getZoom(camera)}
      />
      <View className="absolute inset-0">
        <Svg {...viewport}>
          <Path
            d={lockedPinsPath}
            fill={useThemeColor('muted-foreground')}
            fillOpacity={0.6}
            stroke={outlineColor}
          />
          <Path d={openPinsPath} fill={useThemeColor('primary')} stroke={outlineColor} />
        </Svg>
      </View>
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Location } from '@/services/api/types';

import { StaticMap } from './static-map';

const ASPECT_RATIO = 16 / 9;

/** A decorative map that frames `locations` and fills its parent's width. */
export function MapPreview({ locations }: { locations: Location[] }): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      className="pointer-events-none w-full overflow-hidden bg-background"
      style={{ aspectRatio: ASPECT_RATIO }}
    >
      {viewport && <StaticMap locations={locations} viewport={viewport} />}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

import type { ZoomControls } from '../hooks/use-map-view';

export function ZoomButtons({
  canZoomIn,
  canZoomOut,
  zoomIn,
  zoomOut,
  showWorld,
}: ZoomControls): ReactElement {
  return (
    <View className="flex-row gap-2">
      <IconButton icon="globe" label="Whole world" onPress={showWorld} />
      <IconButton icon="minus" label="Zoom out" disabled={!canZoomOut} onPress={zoomOut} />
      <IconButton icon="plus" label="Zoom in" disabled={!canZoomIn} onPress={zoomIn} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Pressable } from '@/components/ui/pressable';

import { getScreenPoint, type Camera } from '../utils/camera';
import { MARKER_SIZE, type Cluster } from '../utils/clusters';
import { formatMarkerLabel } from '../utils/labels';
import { ClusterBadge } from './cluster-badge';
import { PinIcon } from './pin-icon';

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  },
});

interface MapMarkerProps {
  cluster: Cluster;
  camera: SharedValue<Camera>;
  openCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Follows the camera by translation alone, so that it keeps its size at every zoom. */
export function MapMarker({
  cluster,
  camera,
  openCount,
  isSelected,
  onPress,
}: MapMarkerProps): ReactElement {
  const { center, locations } = cluster;
  const state = { isLocked: openCount === 0, isSelected };
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPoint(camera.get(), center);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.marker, animatedStyle]}>
      <Pressable
        testID="map-marker"
        aria-label={formatMarkerLabel(cluster, openCount)}
        aria-selected={isSelected}
        haptic="select"
        onPress={onPress}
        className="flex-1 items-center justify-center"
      >
        {locations.length === 1 ? (
          <PinIcon {...state} />
        ) : (
          <ClusterBadge count={locations.length} {...state} />
        )}
      </Pressable>
    </Animated.View>
  );
}

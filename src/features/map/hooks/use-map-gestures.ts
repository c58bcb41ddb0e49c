import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getZoom, panCamera, zoomCamera } from '../utils/camera';
import type { Size } from '../utils/projection';
import type { CameraController } from './use-camera';

const INERTIA_DURATION_MS = 750;
/** A cubic ease-out starts at three times its mean speed, which must match the finger's. */
const INERTIA_DISTANCE_PER_VELOCITY = INERTIA_DURATION_MS / 1000 / 3;
/** Points per second. A slower release leaves the map where it is. */
const MIN_INERTIA_VELOCITY = 120;
const MAX_TAP_DISTANCE = 40;

interface MapGestures {
  panAndPinch: ComposedGesture;
  taps: ComposedGesture;
}

/** Every callback here is a worklet, and runs on the UI thread. */
export function useMapGestures(
  { camera, targetZoom, animateCamera, setTargetZoom }: CameraController,
  viewport: Size,
  onTap: () => void,
): MapGestures {
  const isMotionReduced = useReducedMotion();

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      // A touch stops inertia at once, but lets a zoom finish unless it becomes a drag.
      if (getZoom(camera.get()) === targetZoom) cancelAnimation(camera);
    },
    onActivate: () => {
      'worklet';
      cancelAnimation(camera);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, viewport));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const hasInertia =
        !isMotionReduced && Math.hypot(velocityX, velocityY) > MIN_INERTIA_VELOCITY;
      const factor = hasInertia ? INERTIA_DISTANCE_PER_VELOCITY : 0;
      const offset = { x: velocityX * factor, y: velocityY * factor };
      animateCamera(panCamera(camera.get(), offset, viewport), INERTIA_DURATION_MS);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoom = getZoom(camera.get()) + Math.log2(scaleChange);
      camera.set(zoomCamera(camera.get(), zoom, { x: focalX, y: focalY }, viewport));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setTargetZoom, getZoom(camera.get()));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      animateCamera(zoomCamera(camera.get(), getZoom(camera.get()) + 1, { x, y }, viewport));
    },
  });

  const singleTap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap);
    },
  });

  return {
    panAndPinch: useSimultaneousGestures(pan, pinch),
    taps: useExclusiveGestures(doubleTap, singleTap),
  };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '@/constants/motion';

import { getCenter, getZoom, panCamera, zoomCamera, type Camera } from '../utils/camera';
import type { Size } from '../utils/projection';
import { areRegionsEqual, getVisibleRegion, type VisibleRegion } from '../utils/visible-region';

export interface CameraController {
  camera: SharedValue<Camera>;
  /** Changes only when the camera crosses a tile boundary or half a zoom level. */
  region: VisibleRegion;
  /** The zoom at which the latest animation or pinch ends. */
  targetZoom: number;
  setTargetZoom: (zoom: number) => void;
  /** A worklet, callable from either thread. */
  animateCamera: (target: Camera, durationMs?: number) => void;
}

/** Holds the camera on the UI thread, and tells React only what decides the mounted views. */
export function useCamera(createInitialCamera: () => Camera, viewport: Size): CameraController {
  const [initialCamera] = useState(createInitialCamera);
  const camera = useSharedValue(initialCamera);
  const [region, setRegion] = useState(() => getVisibleRegion(initialCamera, viewport));
  const [targetZoom, setTargetZoom] = useState(() => getZoom(initialCamera));

  useAnimatedReaction(
    () => getVisibleRegion(camera.get(), viewport),
    (current, previous) => {
      if (!previous || !areRegionsEqual(current, previous)) scheduleOnRN(setRegion, current);
    },
  );

  function animateCamera(target: Camera, durationMs?: number): void {
    'worklet';
    const duration = durationMs ?? DURATION_MS.long;
    cancelAnimation(camera);
    camera.set(withTiming(target, { duration, easing: Easing.out(Easing.cubic) }));
    scheduleOnRN(setTargetZoom, getZoom(target));
  }

  // A rotated or resized window keeps the same part of the world at its centre.
  const previousViewportRef = useRef(viewport);
  const recenterCamera = useEffectEvent(({ width, height }: Size) => {
    const offset = { x: (viewport.width - width) / 2, y: (viewport.height - height) / 2 };
    const pannedCamera = panCamera(camera.get(), offset, viewport);
    animateCamera(zoomCamera(pannedCamera, targetZoom, getCenter(viewport), viewport), 0);
  });
  useEffect(() => {
    if (previousViewportRef.current !== viewport) recenterCamera(previousViewportRef.current);
    previousViewportRef.current = viewport;
  }, [viewport]);

  return { camera, region, targetZoom, setTargetZoom, animateCamera };
}

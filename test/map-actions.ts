import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressTab } from './render-app';

const ANIMATION_DURATION_MS = 400;

/** Jest computes no layout, so the map is given a phone's viewport. */
export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 740 };
  await fireEvent(screen.getByTestId('map-viewport'), 'layout', { nativeEvent: { layout } });
  await advanceTime(ANIMATION_DURATION_MS);
}

export async function openMap() {
  await pressTab('Explore');
  await pressButton('Map');
  await layOutMap();
}

/** Presses a marker or a map control, and waits for the camera to stop. */
export async function pressMapButton(label: string | RegExp) {
  await fireEvent.press(screen.getByLabelText(label));
  await advanceTime(ANIMATION_DURATION_MS);
}

export function getMarkerLabels(): string[] {
  return screen.getAllByTestId('map-marker').map(({ props }) => props.accessibilityLabel);
}

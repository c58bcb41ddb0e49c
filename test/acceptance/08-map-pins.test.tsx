import { screen } from '@testing-library/react-native';

import { loadBundledPack } from '@/services/content/bundled-pack';
import { getMarkerLabels, openMap, pressMapButton } from '@test/map-actions';
import { renderApp } from '@test/render-app';

const OPEN_CLUSTER_PATTERN = /^\d+ places near .+, [1-9]\d* open$/;
const LOCATION_NAMES = loadBundledPack().locations.map(({ name }) => name);

/** Expands, breadth first, every cluster that holds an active pin, and collects the labels shown. */
async function collectLabels() {
  const labels = new Set<string>();
  const pathByCluster = new Map([['Whole world', ['Whole world']]]);
  for (const [clusterLabel, path] of pathByCluster) {
    for (const label of path) await pressMapButton(label);
    screen.getAllByLabelText(/./).forEach(({ props }) => labels.add(props.accessibilityLabel));
    const locationCount = parseInt(clusterLabel) || LOCATION_NAMES.length;
    getMarkerLabels()
      .filter((label) => OPEN_CLUSTER_PATTERN.test(label) && parseInt(label) <= locationCount)
      .filter((label) => !pathByCluster.has(label))
      .forEach((label) => pathByCluster.set(label, [...path, label]));
  }
  return labels;
}

test('a free user has exactly 20 active pins', async () => {
  await renderApp();
  await openMap();

  const labels = await collectLabels();

  // A grey pin's label ends in ", locked", so only an active pin matches its name.
  expect(LOCATION_NAMES.filter((name) => labels.has(name))).toHaveLength(20);
});

test('tapping a grey pin opens the Paywall', async () => {
  await renderApp();
  await openMap();

  await pressMapButton('San Andrés de Teixido, locked');

  expect(screen.getByRole('heading', { name: 'Irongall Premium' })).toBeOnTheScreen();
});

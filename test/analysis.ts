import { screen, within } from '@testing-library/react-native';

import { STORY } from './fixtures/story';
import { enterText, pressButton, pressTab } from './render-app';

export async function openAnalyse() {
  await pressTab('Write');
  await pressButton('Analyse');
}

export async function openAnalysisHistory() {
  await pressTab('Write');
  await pressTab('Analyses');
}

export async function submitPassage(passage = STORY) {
  await enterText('Passage', passage);
  await pressButton('Submit');
}

/** Goes from the tabs to the result of STORY. */
export async function analyzeStory() {
  await openAnalyse();
  await submitPassage();
}

/** Runs the day's three free analyses, and ends on Analyse. */
export async function exhaustQuota() {
  await openAnalyse();
  for (let count = 0; count < 3; count += 1) {
    await submitPassage();
    await pressButton('Back');
  }
}

export function listHighlights() {
  return within(screen.getByTestId('analysed-passage'))
    .queryAllByRole('link')
    .map((highlight) => highlight.props.children);
}

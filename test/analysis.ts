import { screen, within } from '@testing-library/react-native';

import type { Finding } from '@/services/api/types';
import type { Analysis } from '@/services/storage/records/analysis';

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

/** A finding on the first occurrence of `quote` at or after `overrides.start`. */
export function createFinding(
  passage: string,
  quote: string,
  overrides: Partial<Finding> = {},
): Finding {
  const start = passage.indexOf(quote, overrides.start);
  return {
    dimension: 'atmosphere',
    ruleId: 'stock_image',
    title: 'Stock image',
    essayId: 'fog',
    reason: 'The reader has met this before.',
    ...overrides,
    quote,
    start,
    end: start + quote.length,
  };
}

export function createAnalysis(
  passage: string,
  quotes: string[],
  overrides: Partial<Analysis> = {},
): Analysis {
  return {
    id: 'analysis',
    passage,
    createdAt: '2027-01-18T09:00:00.000Z',
    status: 'done',
    findings: quotes.map((quote) => createFinding(passage, quote)),
    ...overrides,
  };
}

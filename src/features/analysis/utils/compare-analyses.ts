import type { Finding } from '@/services/api/types';
import type { Analysis, Comparison, FindingChange } from '@/services/storage/records/analysis';

import { listUnlockedDimensions } from './dimensions';
import { createAnchor, matchAnchors } from './finding-anchors';
import { SearchableText } from './searchable-text';

/** The analyser reports no more than this for one rule, however often its fault occurs. */
const MAX_FINDINGS_PER_RULE = 3;
const MIN_SHARED_SHINGLE_COUNT = 10;

function hasReachedRuleLimit({ findings }: Analysis, ruleId: string): boolean {
  return findings.filter((finding) => finding.ruleId === ruleId).length >= MAX_FINDINGS_PER_RULE;
}

/** Whether two analyses of one draft cover any of the same part of it. */
export function areComparable(previous: Analysis, current: Analysis): boolean {
  if (!previous.isDraftExcerpt && !current.isDraftExcerpt) return true;
  const sharedCount = new SearchableText(previous.passage).countSharedShingles(current.passage);
  return sharedCount >= MIN_SHARED_SHINGLE_COUNT;
}

/**
 * Classifies the findings of two analyses of one draft, within the dimensions and the text that
 * both cover. `omittedText` is the part of the draft that `current` does not cover.
 */
export function compareAnalyses(
  previous: Analysis,
  current: Analysis,
  omittedText: string,
): Comparison {
  const previousDimensions = listUnlockedDimensions(previous);
  const dimensions = listUnlockedDimensions(current).filter((dimension) =>
    previousDimensions.includes(dimension),
  );
  const previousText = new SearchableText(previous.passage);
  const currentText = new SearchableText(current.passage);
  const uncoveredText = new SearchableText(omittedText);

  const previousAnchors = previous.findings
    .filter(({ dimension }) => dimensions.includes(dimension))
    .map((finding) => ({ ...createAnchor(previous.passage, finding), finding }));
  const coveredAnchors = previousAnchors.filter(
    (anchor) => currentText.containsAnchor(anchor) || !uncoveredText.containsAnchor(anchor),
  );
  const matches = matchAnchors(
    current.findings.map((finding) => createAnchor(current.passage, finding)),
    coveredAnchors,
  );

  function classifyFinding(finding: Finding, index: number): FindingChange {
    if (!dimensions.includes(finding.dimension)) return 'uncompared';
    const anchor = createAnchor(current.passage, finding);
    const wasOverRuleLimit =
      hasReachedRuleLimit(previous, finding.ruleId) && previousText.containsAnchor(anchor);
    if (matches[index] || wasOverRuleLimit) return 'remaining';
    // An excerpt is contiguous, so it covered a position if it shares text on both sides of it.
    const wasCovered =
      !previous.isDraftExcerpt ||
      [current.passage.slice(0, finding.start), current.passage.slice(finding.end)].every(
        (side) => previousText.countSharedShingles(side) > 0,
      );
    return wasCovered ? 'new' : 'uncompared';
  }

  const changes = current.findings.map(classifyFinding);
  const goneFindings = coveredAnchors
    .filter((anchor) => !matches.includes(anchor))
    .filter(
      (anchor) =>
        !(hasReachedRuleLimit(current, anchor.ruleId) && currentText.containsAnchor(anchor)),
    )
    .map(({ finding }) => finding);
  const isPartial =
    coveredAnchors.length < previousAnchors.length ||
    current.findings.some(
      ({ dimension }, index) => dimensions.includes(dimension) && changes[index] === 'uncompared',
    );
  return { dimensions, goneFindings, changes, isPartial };
}
